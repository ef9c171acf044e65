import type { Page } from '@playwright/test';

/** The colors are computed CSS values, such as `rgb(22, 25, 29)`. */
interface TextColors {
  text: string;
  foreground: string;
  background: string;
}

/** The background is the topmost opaque SVG `rect` under the text, or else the nearest opaque ancestor. */
export function readTextColors(page: Page, selectors: string[]): Promise<TextColors[]> {
  return page.evaluate((textSelectors) => {
    // Chromium serializes a color with an alpha below 1 as `rgba()`.
    function isOpaque(color: string): boolean {
      return color.startsWith('rgb(');
    }

    function findRectFill(text: SVGElement): string | undefined {
      const textBox = text.getBoundingClientRect();
      const centerX = textBox.x + textBox.width / 2;
      const centerY = textBox.y + textBox.height / 2;
      return [...(text.ownerSVGElement?.querySelectorAll('rect') ?? [])]
        .filter((rect) => rect.compareDocumentPosition(text) & Node.DOCUMENT_POSITION_FOLLOWING)
        .filter((rect) => {
          const { left, right, top, bottom } = rect.getBoundingClientRect();
          return left <= centerX && centerX <= right && top <= centerY && centerY <= bottom;
        })
        .map((rect) => getComputedStyle(rect).fill)
        .findLast(isOpaque);
    }

    function findBackgroundColor(element: Element): string {
      const { backgroundColor } = getComputedStyle(element);
      return isOpaque(backgroundColor) || !element.parentElement
        ? backgroundColor
        : findBackgroundColor(element.parentElement);
    }

    return textSelectors
      .flatMap((selector) => [...document.querySelectorAll(selector)])
      .map((element) => {
        const { color, fill } = getComputedStyle(element);
        const isSvgText = element instanceof SVGElement;
        const rectFill = isSvgText ? findRectFill(element) : undefined;
        return {
          text: element.textContent ?? '',
          foreground: isSvgText ? fill : color,
          background: rectFill ?? findBackgroundColor(element),
        };
      });
  }, selectors);
}

function computeRelativeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = (color.match(/[\d.]+/g) ?? [])
    .map((channel) => Number(channel) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
