import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PageView, type PageContent } from '../../drawing/PageView';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useZoom } from './useZoom';
import { createZoomLayout, getViewBox, MAX_SCALE, MIN_SCALE, type Size } from './zoomTransform';

const ZOOM_STEP_FACTOR = 2;

interface ZoomablePageProps {
  content: PageContent;
  label: string;
  viewport: Size;
}

/**
 * A phone rasterizes an SVG at its layout size, so scaling blurs it. A second, viewport-sized layer
 * renders the visible region under the inverse of the settled transform: at rest it is unscaled.
 */
export function ZoomablePage({ content, label, viewport }: ZoomablePageProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const pageSize = { width: content.page.widthPt, height: content.page.heightPt };
  const layout = createZoomLayout(viewport, pageSize);
  const { gesture, liveTransform, settledTransform, multiplyScale } = useZoom(layout);
  const { scale, x, y } = settledTransform;
  const inverseTransform = [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }];
  const percent = formatPercent(Math.round(scale * 100));

  const animatedStyle = useAnimatedStyle(() => {
    const live = liveTransform.get();
    return { transform: [{ translateX: live.x }, { translateY: live.y }, { scale: live.scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <Column flex={1} align="center" justify="center">
              <PageView {...content} {...layout.fittedPage} />
            </Column>
            {scale > MIN_SCALE && (
              <View style={[StyleSheet.absoluteFill, { transform: inverseTransform }]}>
                <PageView
                  {...content}
                  {...viewport}
                  viewBox={getViewBox(settledTransform, layout, pageSize)}
                />
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <Card style={{ position: 'absolute', right: 8, bottom: 8 }}>
        <Row>
          <IconButton
            label={t('planSheet.zoomOut')}
            icon={Minus}
            isDisabled={scale <= MIN_SCALE}
            onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
          />
          <Text variant="captionStrong" aria-label={t('planSheet.zoomPercent', { percent })}>
            {percent}
          </Text>
          <IconButton
            label={t('planSheet.zoomIn')}
            icon={Plus}
            isDisabled={scale >= MAX_SCALE}
            onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
          />
        </Row>
      </Card>
    </>
  );
}
