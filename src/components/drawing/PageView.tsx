import { memo, type ReactElement } from 'react';
import { Image, Path, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Page, PageFont, PageItem } from '../../utils/drawing/sheet/page';
import type { Palette } from '../../utils/drawing/sheet/palettes';
import type { Theme } from '../ui/theme';

const FONT_KEYS: Record<PageFont, keyof Theme['fonts']> = {
  medium: 'numberMedium',
  semiBold: 'numberSemiBold',
  bold: 'numberBold',
};

export interface PageContent {
  page: Page;
  palette: Palette;
  logoUri: string | null;
}

const PageItems = memo(function PageItems({ page, palette, logoUri }: PageContent): ReactElement {
  const { fonts } = useTheme();

  function renderItem(item: PageItem, index: number): ReactElement | null {
    switch (item.type) {
      case 'path':
        return (
          <Path
            key={index}
            d={item.d}
            fill={item.fill ? palette[item.fill] : 'none'}
            stroke={item.stroke ? palette[item.stroke] : 'none'}
            strokeWidth={item.widthPt}
            strokeDasharray={item.dashPt}
            strokeLinejoin="round"
          />
        );
      case 'text':
        return (
          <Text
            key={index}
            transform={`translate(${item.x.toFixed(2)} ${item.y.toFixed(2)}) rotate(${item.angleDeg.toFixed(2)})`}
            textAnchor={item.anchor}
            fontFamily={fonts[FONT_KEYS[item.font]]}
            fontSize={item.fontSizePt}
            fill={palette[item.ink]}
            opacity={item.opacity}
          >
            {item.text}
          </Text>
        );
      case 'logo':
        return logoUri === null ? null : (
          <Image
            key={index}
            href={{ uri: logoUri }}
            x={item.x}
            y={item.y}
            width={item.widthPt}
            height={item.heightPt}
            preserveAspectRatio="xMidYMid meet"
          />
        );
    }
  }

  return (
    <>
      <Rect width={page.widthPt} height={page.heightPt} fill={palette.paper} />
      {page.items.map(renderItem)}
    </>
  );
});

interface PageViewProps extends PageContent {
  width: number;
  height: number;
  /** The region to render, in page points, as an SVG `viewBox`. Defaults to the whole page. */
  viewBox?: string;
}

export function PageView({ width, height, viewBox, ...content }: PageViewProps): ReactElement {
  const { widthPt, heightPt } = content.page;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox ?? `0 0 ${widthPt} ${heightPt}`}
      aria-hidden
    >
      <PageItems {...content} />
    </Svg>
  );
}
