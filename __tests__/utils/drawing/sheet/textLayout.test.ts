import { truncateText, wrapText } from '../../../../src/utils/drawing/sheet/textLayout';

const TEN_CHARACTERS = {
  fontSizePt: 1,
  maxWidthPt: 10,
  measureText: (text: string) => text.length,
};

test('wraps at spaces', () => {
  expect(wrapText('Alder St. ranch house', TEN_CHARACTERS)).toEqual([
    'Alder St.',
    'ranch',
    'house',
  ]);
});

test('breaks a word that is wider than a line', () => {
  expect(wrapText('Homeownership', TEN_CHARACTERS)).toEqual(['Homeowners', 'hip']);
});

test('truncates the last permitted line', () => {
  expect(wrapText('Alder St. ranch house', TEN_CHARACTERS, 2)).toEqual(['Alder St.', 'ranch hou…']);
});

test('replaces a newline with a space', () => {
  expect(truncateText('Alder\nSt.', TEN_CHARACTERS)).toBe('Alder St.');
});

test('does not split a surrogate pair', () => {
  expect(truncateText('Alder St🏠🏠', TEN_CHARACTERS)).toBe('Alder St…');
});
