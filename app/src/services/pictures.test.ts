import { files } from '../../test/phone';
import { PICTURE_BUDGET_BYTES } from './pictureBudget';
import { keepPicture, trimPictures } from './pictures';

jest.mock('expo-file-system', () => require('../../test/phone').fileSystem);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_: unknown, path: string) => path.slice(1),
}));
jest.mock('./api', () => ({ request: async () => new ArrayBuffer(1) }));

test('beyond the budget the oldest pictures go, but never those of the wardrobe', async () => {
  const half = new Uint8Array(PICTURE_BUDGET_BYTES / 2);
  for (const path of ['/wardrobe', '/old', '/newer', '/newest']) files.set(await keepPicture(path), half);
  await trimPictures(['/wardrobe']);
  expect([...files.keys()].map((uri) => uri.split('/').at(-1))).toEqual(['wardrobe', 'newer', 'newest']);
});
