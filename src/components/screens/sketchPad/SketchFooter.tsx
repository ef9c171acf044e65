import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Contour } from '../../../utils/geometry/contour';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { OutlineListSheet } from './OutlineListSheet';
import { Toolbar } from './Toolbar';
import type { SketchPad } from './useSketchPad';

const STARTING_RECTANGLE: Contour = {
  outline: [
    { x: 0, y: 0 },
    { x: 20, y: 0 },
    { x: 20, y: 12 },
    { x: 0, y: 12 },
  ],
  arcs: [],
};

/** The hint or the error, the controls that need no gesture, and the tools. */
export function SketchFooter({ pad }: { pad: SketchPad }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isListOpen, setIsListOpen] = useState(false);
  const { tool, error, isEmpty } = pad;
  const errorMessage = error && t(`sketchPad.errors.${error}`);
  const hint = t(`sketchPad.hints.${pad.isUnscaled && tool === 'move' ? 'scale' : tool}`);

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <Column
      gap={8}
      style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: Math.max(bottom, SCREEN_MARGIN) }}
    >
      <Row style={{ minHeight: 48 }}>
        <Column flex={1}>
          {errorMessage && (
            <Text role="alert" variant="captionStrong" color="canvasError">
              {errorMessage}
            </Text>
          )}
          {!errorMessage && !isEmpty && (
            <Text variant="caption" color="canvasLine">
              {hint}
            </Text>
          )}
        </Column>
        {pad.isZoomed && (
          <IconButton
            label={t('sketchPad.fit')}
            icon={Maximize}
            color="canvasLine"
            onPress={pad.resetView}
          />
        )}
        {!isEmpty && (
          <IconButton
            label={t('sketchPad.list.title')}
            icon={List}
            color="canvasLine"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Row>
      {isEmpty && (
        <Button
          variant="canvas"
          label={t('sketchPad.empty.rectangle')}
          onPress={() => pad.replaceOutline(STARTING_RECTANGLE)}
        />
      )}
      <Toolbar selectedTool={tool} isEmpty={isEmpty} onSelect={pad.selectTool} />
      {isListOpen && <OutlineListSheet pad={pad} onClose={() => setIsListOpen(false)} />}
    </Column>
  );
}
