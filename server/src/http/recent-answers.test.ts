import { expect, onTestFinished, test, vi } from 'vitest';
import { RecentAnswers } from './recent-answers';

const read = async (recent: RecentAnswers, userId: string, stored: string | Promise<string>) =>
  String(await recent.bodyOf(userId, '/wardrobe', async () => Buffer.from(await stored)));

function busy(enabled = true) {
  const recent = new RecentAnswers(enabled);
  for (let i = 0; i < 200; i++) void recent.ownerOf('crowd', () => new Promise(() => {}));
  return recent;
}

test('nothing is kept while the server is quiet, or when other processes can write', async () => {
  for (const recent of [new RecentAnswers(true), busy(false)]) {
    expect([await read(recent, 'ann', 'old'), await read(recent, 'ann', 'new')]).toEqual(['old', 'new']);
  }
});

test('an answer is repeated only to its user, and only until they change something', async () => {
  const recent = busy();
  await read(recent, 'ann', 'old');
  expect([await read(recent, 'ann', 'new'), await read(recent, 'bo', 'his')]).toEqual(['old', 'his']);
  recent.forget('ann');
  expect(await read(recent, 'ann', 'new')).toBe('new');
});

test('a read that a change overtook is not repeated, and nor is a failure', async () => {
  const recent = busy();
  const overtaken = read(recent, 'ann', new Promise((resolve) => setImmediate(resolve, 'old')));
  recent.forget('ann');
  await overtaken;
  await expect(read(recent, 'ann', Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await read(recent, 'ann', 'new')).toBe('new');
});

test("a token is checked again after its user's change, and after a sign-out", async () => {
  for (const change of [
    (recent: RecentAnswers) => recent.forget('ann'),
    (recent: RecentAnswers) => recent.forgetAll(),
  ]) {
    const recent = busy();
    await recent.ownerOf('token', async () => 'ann');
    expect(await recent.ownerOf('token', async () => undefined)).toBe('ann');
    change(recent);
    expect(await recent.ownerOf('token', async () => undefined)).toBeUndefined();
  }
});

test('an answer is renewed while the old one is still given, and lapses if nobody asks', async () => {
  let now = performance.now();
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => ++now);
  onTestFinished(() => clock.mockRestore());
  const recent = busy();
  await read(recent, 'ann', 'old');
  await read(recent, 'bo', 'old');
  now += 7000;
  expect(await read(recent, 'ann', 'new')).toBe('old');
  await new Promise(setImmediate);
  expect(await read(recent, 'ann', 'newer')).toBe('new');

  for (let i = 0; i < 200; i++) await recent.ownerOf('bo', async () => 'bo');
  now += 4000;
  expect(await read(recent, 'bo', 'new')).toBe('new');
});
