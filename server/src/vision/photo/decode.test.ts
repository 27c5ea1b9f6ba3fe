import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PHOTO_LIMITS } from '@outfit/contract';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { withProfile } from './colour-profile';
import { decodePhoto, preparePhoto } from './decode';
import { PhotoError } from './photo-error';

const canvas = (width: number, height: number, background = '#c03020') =>
  sharp({ create: { width, height, channels: 4, background } });
const noise = () =>
  sharp({
    create: {
      width: 96,
      height: 96,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
const FORMATS = ['jpeg', 'png', 'webp', 'avif'] as const;
const refusal = (bytes: Uint8Array) =>
  preparePhoto(bytes).then(
    () => 'accepted',
    (error: PhotoError) => error.code,
  );
const distance = (a: Uint8Array, b: Uint8Array) =>
  a.reduce((sum, value, i) => sum + Math.abs(value - b[i]!), 0) / a.length;

describe('preparePhoto', () => {
  it('shrinks a large photo and leaves a small one its size', async () => {
    expect(await preparePhoto(await canvas(4096, 1024).jpeg().toBuffer())).toMatchObject({
      width: 2048,
      height: 512,
    });
    expect(await preparePhoto(await canvas(1, 1).png().toBuffer())).toMatchObject({ width: 1, height: 1 });
  });

  it('accepts a sliver', async () => {
    expect(await preparePhoto(await canvas(9000, 1).png().toBuffer())).toMatchObject({
      width: 2048,
      height: 1,
    });
  });

  it('puts transparency on white', async () => {
    const { data } = await decodePhoto(await canvas(1, 1, '#00000000').png().toBuffer(), 8);
    expect([...data]).toEqual([255, 255, 255]);
  });

  it('converts Display P3 colours to sRGB', async () => {
    const inP3 = await canvas(8, 8).withIccProfile('p3').jpeg({ quality: 100 }).toBuffer();
    const untagged = await sharp(inP3, { ignoreIcc: true }).jpeg({ quality: 100 }).toBuffer();
    const error = async (jpeg: Buffer) =>
      distance((await decodePhoto(jpeg, 1)).data, Uint8Array.of(0xc0, 0x30, 0x20));
    expect(await error(untagged)).toBeGreaterThan(8);
    expect(await error(withProfile(untagged, (await sharp(inP3).metadata()).icc!))).toBeLessThan(3);
  });

  it('names what is wrong with a file', async () => {
    expect(await refusal(new Uint8Array())).toBe('photo_empty');
    expect(await refusal(new Uint8Array(PHOTO_LIMITS.bytes + 1))).toBe('photo_too_large');
    expect(await refusal(Buffer.from('a shopping list'))).toBe('photo_unsupported');
    expect(await refusal(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toBe(
      'photo_unsupported',
    );
    expect(await refusal(await canvas(8, 8).tiff().toBuffer())).toBe('photo_unsupported');
  });

  it('refuses too many pixels from the header alone', async () => {
    const jpeg = await canvas(8, 8).jpeg().toBuffer();
    const size = jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5;
    expect(await refusal(jpeg.fill(0x40, size, size + 4))).toBe('photo_too_many_pixels');
  });

  it.each(FORMATS)('refuses a truncated %s', async (format) => {
    const bytes = await noise().toFormat(format).toBuffer();
    expect(await refusal(bytes)).toBe('accepted');
    expect(await refusal(bytes.subarray(0, 0.7 * bytes.length))).toBe('photo_damaged');
  });

  it('either decodes a corrupted file or gives a photo error', async () => {
    const files = await Promise.all(FORMATS.map((format) => noise().toFormat(format).toBuffer()));
    const change = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(400),
      fc.nat(255),
      async (file, at, value) => {
        await preparePhoto(Buffer.from(file).fill(value, at, at + 2)).catch((error) =>
          expect(error).toBeInstanceOf(PhotoError),
        );
      },
    );
    await fc.assert(change, { seed: 1, numRuns: 80 });
  });
});

const data = process.env.TEST_DATA_DIR;

describe.skipIf(!data)('real photos', () => {
  const read = (file: string) => readFileSync(join(data!, 'formats/photos', file));
  const samples = data
    ? parse<Record<string, string>>(read('expected.tsv'), { columns: true, delimiter: '\t' })
    : [];

  it.each(samples)('$file comes out upright without metadata, or is refused for its size', async (sample) => {
    const [width, height] = [Number(sample.upright_width), Number(sample.upright_height)];
    if (width * height > PHOTO_LIMITS.pixels)
      return expect(await refusal(read(sample.file!))).toBe('photo_too_many_pixels');
    const scale = Math.min(1, PHOTO_LIMITS.longestSide / Math.max(width, height));
    const stored = await sharp((await preparePhoto(read(sample.file!))).jpeg).metadata();
    expect(stored).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: Math.round(scale * width),
      height: Math.round(scale * height),
    });
    expect([stored.exif, stored.xmp, stored.icc, stored.orientation].filter(Boolean)).toEqual([]);
  });

  it('gives the same picture for all eight EXIF orientations', async () => {
    const pictures = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7, 8].map((turn) => decodePhoto(read(`exif-orientation-${turn}.jpg`), 48)),
    );
    for (const picture of pictures) expect(distance(picture.data, pictures[0]!.data)).toBeLessThan(4);
  });

  it('turns a HEIC once, although it states its rotation twice', async () => {
    const original = await decodePhoto(readFileSync(join(data!, 'detect/ccp/dev/images/0046.jpg')), 800);
    expect(
      distance((await decodePhoto(read('jacket-and-jeans.heic'), 800)).data, original.data),
    ).toBeLessThan(4);
  });

  it('refuses a truncated HEIC', async () => {
    expect(await refusal(read('jacket-and-jeans.heic').subarray(0, 50_000))).toBe('photo_damaged');
  });
});
