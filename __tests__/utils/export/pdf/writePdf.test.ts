import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import type { PageItem, TextItem } from '../../../../src/utils/drawing/sheet/page';
import { writePdf, type PdfOptions } from '../../../../src/utils/export/pdf/writePdf';
import { PDF_OPTIONS, readPdf } from './pdfFixtures';

const LOGO_ITEM: PageItem = { type: 'logo', x: 10, y: 20, widthPt: 100, heightPt: 40 };
const SQUARE_PNG = readFileSync('android/app/src/main/res/mipmap-mdpi/ic_launcher.png');
/** One row of three pixels: opaque red, half-transparent red and transparent red. */
const INDEXED_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAABCAMAAAAsPuSGAAAACVBMVEX/AAD/AAD/AACQcHqqAAAAA3RSTlP/gAB/bWh4AAAADElEQVR4nGNgYGQCAAAIAAQ24LCmAAAAAElFTkSuQmCC',
  'base64',
);

function createText(text: string, overrides: Partial<TextItem> = {}): TextItem {
  const style = { fontSizePt: 10, font: 'semiBold', ink: 'line' } as const;
  return {
    type: 'text',
    text,
    x: 100,
    y: 92,
    anchor: 'start',
    angleDeg: 0,
    ...style,
    ...overrides,
  };
}

function writeItems(items: PageItem[], overrides: Partial<PdfOptions> = {}) {
  const page = { title: 'Page', widthPt: 612, heightPt: 792, items };
  return writePdf([page], { ...PDF_OPTIONS, ...overrides });
}

async function writeAndRead(items: PageItem[], overrides: Partial<PdfOptions> = {}) {
  const [page] = await readPdf(await writeItems(items, overrides));
  return page;
}

test.each(['The "big" one', 'Smith, John', '=1+1', '%%c', '../', 'Peña', ') Tj (\\', '½" × 8 yd³'])(
  'keeps %j as text',
  async (text) => {
    expect((await writeAndRead([createText(text)])).texts).toEqual([text]);
  },
);

test.each([
  ['an emoji', 'Patio 🚧', 'Patio ◊'],
  ['an emoji of several code points', 'Crew 👷🏽‍♂️', 'Crew ◊'],
  ['a newline', 'One\nTwo', 'One◊Two'],
  ['a carriage return', 'One\rTwo', 'One◊Two'],
  ['a script that the font lacks', '基礎', '◊◊'],
  ['half of a surrogate pair', 'A\ud83d', 'A◊'],
])('draws a replacement mark for %s', async (_, text, expectedText) => {
  expect((await writeAndRead([createText(text)])).texts).toEqual([expectedText]);
});

test('composes a letter and its combining accent', async () => {
  expect((await writeAndRead([createText('Pen\u0303a')])).texts).toEqual(['Peña']);
});

test('writes any Unicode text', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 200 });
  const latinText = String.fromCharCode(...Array.from({ length: 0x400 }, (_, code) => code));
  const page = await writeAndRead([...texts, latinText].map((text) => createText(text)));
  expect(page.texts).toHaveLength(201);
});

test('keeps an emoji in the title of the document', async () => {
  const document = await PDFDocument.load(await writeItems([], { title: 'Peña 🚧' }));
  expect(document.getTitle()).toBe('Peña 🚧');
});

test('ends right-aligned text at its anchor', async () => {
  const { content } = await writeAndRead([createText('00', { anchor: 'end' })]);
  expect(content).toContain(' 89.82 700 Tm');
});

test('centers the logo in its box at its own aspect ratio', async () => {
  const logo = { bytes: SQUARE_PNG, mimeType: 'image/png' };
  const { content } = await writeAndRead([LOGO_ITEM], { logo });
  expect(content).toMatch(/1 0 0 1 40 732 cm\n.*\n40 0 0 40 0 0 cm/);
});

test('blends the transparency of an indexed PNG with the paper color', async () => {
  const logo = { bytes: INDEXED_PNG, mimeType: 'image/png' };
  const palette = { ...PDF_OPTIONS.palette, paper: '#0000FF' };
  const bytes = await writeItems([LOGO_ITEM], { logo, palette });
  expect(Buffer.from(bytes).toString('latin1')).toContain('/DeviceRGB 2 <ff000080007f0000ff>');
});

test('leaves out a truncated indexed PNG', async () => {
  const logo = { bytes: INDEXED_PNG.subarray(0, -20), mimeType: 'image/png' };
  expect((await writeAndRead([LOGO_ITEM], { logo })).content).not.toContain(' Do');
});

test.each(['image/png', 'image/jpeg'])('leaves out a damaged %s logo', async (mimeType) => {
  const logo = { bytes: new Uint8Array([1, 2, 3]), mimeType };
  expect((await writeAndRead([LOGO_ITEM], { logo })).content).not.toContain(' Do');
});
