import { getFontEmbedCSS, toBlob } from 'html-to-image';
import type { View } from 'react-native';

/** html-to-image finds fonts on HTML elements only, so a detached one names those of SVG text too. */
function createFontCss(view: HTMLElement): Promise<string> {
  const fontFamilies = Array.from(
    view.querySelectorAll('*'),
    (element) => getComputedStyle(element).fontFamily,
  );
  const fontProbe = document.createElement('div');
  fontProbe.style.fontFamily = [...new Set(fontFamilies)].join(',');
  return getFontEmbedCSS(fontProbe);
}

export async function captureBrowserView(
  view: View,
  { widthPx }: { widthPx: number },
): Promise<Uint8Array> {
  // The ref of a react-native-web View is its DOM element.
  if (!(view instanceof HTMLElement)) throw new Error('view is not a mounted DOM element.');
  const blob = await toBlob(view, {
    pixelRatio: widthPx / view.offsetWidth,
    fontEmbedCSS: await createFontCss(view),
    // A phone captures a view without its offset in its parent.
    style: { position: 'relative', inset: '0', margin: '0' },
  });
  if (blob === null) throw new Error('view has no area to capture.');
  return new Uint8Array(await blob.arrayBuffer());
}
