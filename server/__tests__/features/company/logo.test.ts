import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { logoSchema } from '../../../src/features/company/schemas/logo.js';
import { createImage, saveLogo, setUpCompanyTest } from './support/companyRequests.js';

const png = await createImage().png().toBuffer();
const jpeg = await createImage().jpeg().toBuffer();
const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>');

async function setUpLogo(file: Buffer) {
  const { client } = await setUpCompanyTest();
  const logo = logoSchema.parse((await saveLogo(client, file).expect(200)).body);
  const storedFile = Buffer.from(logo.base64, 'base64');
  return { client, logo, storedFile, metadata: await sharp(storedFile).metadata() };
}

describe('storage', () => {
  it('returns the saved logo', async () => {
    const { client, logo } = await setUpLogo(png);
    await client.get('/media/logo').expect(200, logo);
  });

  it('reports logoVersion in the title block', async () => {
    const { client, logo } = await setUpLogo(png);
    expect((await client.get('/titleblock')).body).toHaveProperty('logoVersion', logo.logoVersion);
  });

  it('keeps logoVersion for a repeated upload', async () => {
    const { client, logo } = await setUpLogo(png);
    await saveLogo(client, png).expect(200, logo);
  });

  it('changes logoVersion for another image', async () => {
    const { client, logo } = await setUpLogo(png);
    await saveLogo(client, jpeg).expect(200);
    const response = await client.get('/media/logo').expect(200);
    expect(response.body).not.toHaveProperty('logoVersion', logo.logoVersion);
  });

  it('answers 404 after a deletion', async () => {
    const { client } = await setUpLogo(png);
    await client.delete('/media/logo').expect(204);
    await client.get('/media/logo').expect(404);
  });

  it('accepts a deletion without a logo', async () => {
    const { client } = await setUpCompanyTest();
    await client.delete('/media/logo').expect(204);
  });
});

describe('re-encoding', () => {
  it.each([
    ['image/png', 'png', png],
    ['image/jpeg', 'jpeg', jpeg],
  ])('keeps the format %s', async (expectedMimeType, expectedFormat, file) => {
    const { logo, metadata } = await setUpLogo(file);
    expect([logo.mimeType, metadata.format]).toEqual([expectedMimeType, expectedFormat]);
  });

  it('scales a large image to fit 600 px', async () => {
    const { metadata } = await setUpLogo(await createImage(1800, 900).jpeg().toBuffer());
    expect(metadata).toMatchObject({ width: 600, height: 300 });
  });

  it('keeps transparency', async () => {
    expect((await setUpLogo(png)).metadata.hasAlpha).toBe(true);
  });

  it('applies the EXIF orientation', async () => {
    const file = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect((await setUpLogo(file)).metadata).toMatchObject({ width: 20, height: 40 });
  });

  it.each(['jpeg', 'png'] as const)('removes EXIF data from a %s', async (format) => {
    const image = createImage().withExif({ IFD0: { Artist: 'Dana' } });
    const { metadata } = await setUpLogo(await image.toFormat(format).toBuffer());
    expect(metadata.exif).toBeUndefined();
  });

  it('removes bytes that follow the image', async () => {
    const { storedFile } = await setUpLogo(Buffer.concat([png, svg]));
    expect(storedFile.includes('<svg')).toBe(false);
  });
});

describe('validation', () => {
  it.each([
    ['an SVG', () => svg],
    ['an SVG after a PNG signature', () => Buffer.concat([png.subarray(0, 8), svg])],
    ['an SVG after a JPEG signature', () => Buffer.concat([jpeg.subarray(0, 3), svg])],
    ['a WebP', () => createImage().webp().toBuffer()],
    ['an empty file', () => Buffer.alloc(0)],
    ['a truncated PNG', () => png.subarray(0, -30)],
    ['4097 × 4096 pixels', () => createImage(4097, 4096).png().toBuffer()],
  ])('rejects %s', async (_name, createFile) => {
    const { client } = await setUpCompanyTest();
    expect(await saveLogo(client, await createFile())).toMatchObject({
      status: 422,
      body: { code: 'invalid_image' },
    });
  });

  it('rejects a body over 2 MiB', async () => {
    const { client } = await setUpCompanyTest();
    await saveLogo(client, Buffer.concat([png, Buffer.alloc(1_600_000)])).expect(413);
  });

  it('keeps the previous logo after a rejection', async () => {
    const { client, logo } = await setUpLogo(png);
    await saveLogo(client, svg).expect(422);
    await client.get('/media/logo').expect(200, logo);
  });
});
