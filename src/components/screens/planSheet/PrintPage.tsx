import type { ReactElement, Ref } from 'react';
import { PixelRatio, View } from 'react-native';
import { PageView, type PageContent } from '../../drawing/PageView';

/** 200 dpi on 11 × 17 paper, and 309 dpi on Letter. */
export const PRINT_WIDTH_PX = 3400;

/** A page for `captureView`, outside the screen and laid out at `PRINT_WIDTH_PX` device pixels. */
export function PrintPage({
  content,
  ref,
}: {
  content: PageContent;
  ref: Ref<View>;
}): ReactElement {
  const width = PRINT_WIDTH_PX / PixelRatio.get();
  const height = (width * content.page.heightPt) / content.page.widthPt;
  return (
    <View aria-hidden style={{ position: 'absolute', right: '100%' }}>
      <View ref={ref} collapsable={false} style={{ width, height }}>
        <PageView {...content} width={width} height={height} />
      </View>
    </View>
  );
}
