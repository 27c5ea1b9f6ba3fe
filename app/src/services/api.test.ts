import { getAccount } from '@outfit/contract';
import { call } from './api';
import { currentSession, setSession } from './session';

type Reply = [status: number, data?: object] | 'lost';
let mockAnswer: (path: string, token?: string) => Reply | Promise<Reply>;

jest.mock('./secrets', () => require('../../test/secrets'));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  async function adapter(config: any) {
    const reply = await mockAnswer(config.url, config.headers.Authorization?.slice('Bearer '.length));
    const response = reply === 'lost' ? undefined : { status: reply[0], data: reply[1], headers: {}, config };
    if (response?.status === 200) return response;
    throw new axios.AxiosError('Failed', undefined, config, undefined, response);
  }
  return { ...axios, create: (defaults: object) => axios.create({ ...defaults, adapter }) };
});

const OLD = { userId: 'ada', accessToken: 'old', refreshToken: 'r1' };
const NEW = { userId: 'ada', accessToken: 'new', refreshToken: 'r2' };
const refresh = jest.fn<Reply | Promise<Reply>, []>();
const ask = () => call(getAccount, {});

beforeEach(async () => {
  await setSession(OLD);
  refresh.mockReset().mockReturnValue([200, NEW]);
  mockAnswer = (path, token) => {
    if (path === '/auth/refresh') return refresh();
    return token === 'new' ? [200, { id: 'ada' }] : [401, { code: 'unauthorized', message: '' }];
  };
});

test('five simultaneous 401s cause one refresh, five successes and no sign-out', async () => {
  expect(await Promise.all([1, 2, 3, 4, 5].map(ask))).toEqual(Array(5).fill({ id: 'ada' }));
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(currentSession()).toEqual(NEW);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const usual = mockAnswer;
  let release = () => {};
  mockAnswer = (path, token) => {
    mockAnswer = usual;
    return new Promise((resolve) => (release = () => resolve(usual(path, token))));
  };
  const slow = ask();
  await ask();
  release();
  expect(await slow).toEqual({ id: 'ada' });
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a refresh whose answer is lost is repeated at once', async () => {
  refresh.mockReturnValueOnce('lost');
  expect(await ask()).toEqual({ id: 'ada' });
});

test.each<[Reply]>([['lost'], [[503]], [[429]]])(
  'a refresh that meets %j signs nobody out',
  async (reply) => {
    refresh.mockReturnValue(reply);
    await expect(ask()).rejects.toMatchObject({ retryable: true });
    expect(currentSession()).toEqual(OLD);
  },
);

test('a refused refresh signs out', async () => {
  refresh.mockReturnValue([401]);
  await expect(ask()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(currentSession()).toBeNull();
});

test('a refresh that ends after signing out does not sign back in', async () => {
  refresh.mockImplementation(() => setSession(null).then(() => [200, NEW]));
  await expect(ask()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(currentSession()).toBeNull();
});

test("one account's answer is never delivered to the next", async () => {
  mockAnswer = () => setSession({ ...NEW, userId: 'bo' }).then(() => [200, { id: 'ada' }]);
  await expect(ask()).rejects.toMatchObject({ code: 'unauthorized' });
});
