import { escapeDxfText } from '../../../../src/utils/export/dxf/escapeDxfText';

test.each([
  ['30\'-0", =1+1 ../ 5%', '30\'-0", =1+1 ../ 5%'],
  ['Line one\r\nLine two', 'Line one Line two'],
  ['%%c', '%%037%%037c'],
  ['2^J', '2^ J'],
  ['\\U+0041', '\\U+005CU+0041'],
  ['Peña', 'Pe\\U+00F1a'],
  ['Patio 🚧', 'Patio ?'],
])('%j is written as %j', (text, expected) => {
  expect(escapeDxfText(text)).toBe(expected);
});

test('text is truncated to 255 characters between escape sequences', () => {
  expect(escapeDxfText('ñ'.repeat(80))).toBe('\\U+00F1'.repeat(36));
});
