import { afterAll, expect, test, vi } from 'vitest';
import { type FoundPicture, feedPictures } from './picture-source';

const pictures = feedPictures('https://shop.example/feed.tsv', {}, new AbortController().signal);
afterAll(() => pictures.close());

test('each remote picture is due again once in 30 days, and not all on one day', async () => {
  async function stampsOn(day: number) {
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1 + day));
    const found = await Promise.all(Array.from({ length: 100 }, (_, id) => pictures.find(`/${id}.jpg`)));
    clock.mockRestore();
    return found.map((picture) => (picture as FoundPicture).stamp);
  }
  const dueByDay = [];
  for (let day = 0; day < 30; day++) {
    const before = await stampsOn(day);
    dueByDay.push((await stampsOn(day + 1)).filter((stamp) => !before.includes(stamp)).length);
  }
  expect(dueByDay.reduce((sum, due) => sum + due)).toBe(100);
  expect(Math.max(...dueByDay)).toBeLessThan(15);
});
