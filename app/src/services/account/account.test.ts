import { connectLink } from '@outfit/contract';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createStore } from '../../store';
import { preferenceAnswered, profileEdited, selectProfile } from '../../store/accountSlice';
import { currentQuestion } from '../prompts';
import { serverAddress, setServerAddress } from '../serverAddress';
import { currentSession, setSession } from '../session';
import { storage } from '../storage';
import { followConnectLink, parseServerAddress } from './connect';
import { claimDevice } from './deviceData';

const mockCalls: string[] = [];
jest.mock('../secrets', () => require('../../../test/secrets'));
jest.mock('../pictures', () => ({ forgetPictures: jest.fn() }));
jest.mock('../photos', () => ({ dropPhotosUnder: jest.fn() }));
jest.mock('../api', () => ({
  call: async ({ path }: { path: string }) =>
    mockCalls.push(require('../serverAddress').serverAddress() + path),
}));

async function answer(title: string, agreed: boolean) {
  await waitFor(() => expect(currentQuestion.get()?.title).toBe(title));
  currentQuestion.get()!.answer(agreed);
}

test.each([
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['studio.local:3000/', 'http://studio.local:3000'],
  [' Outfits.Example.com ', 'https://outfits.example.com'],
  ['10.example.com', 'https://10.example.com'],
  ['http://outfits.example.com/some/page?x=1', 'http://outfits.example.com'],
  ['https://outfits.example.com@other.example', undefined],
  ['ftp://outfits.example.com', undefined],
  ['', undefined],
])('reads the address %j', (typed, origin) => expect(parseServerAddress(typed)).toBe(origin));

describe('a link to another server', () => {
  const probe = jest.spyOn(axios, 'get').mockResolvedValue({ data: { providers: [] } });
  const follow = () => followConnectLink(createStore(), connectLink('https://new.example'));

  beforeEach(async () => {
    await setServerAddress('https://old.example');
    await setSession({ userId: 'ada', accessToken: 'a', refreshToken: 'r' });
    await claimDevice('ada');
    await storage.write({ 'account/ada/note': 'private' });
  });

  test('contacts and changes nothing unless the user agrees', async () => {
    await Promise.all([follow(), answer('Use this server?', false)]);
    expect(probe).not.toHaveBeenCalled();
    expect([serverAddress(), currentSession()?.userId]).toEqual(['https://old.example', 'ada']);
  });

  test('signs out of the old server first, so that nothing of it reaches the new', async () => {
    await Promise.all([follow(), answer('Use this server?', true).then(() => answer('Sign out', true))]);
    expect(mockCalls).toEqual(['https://old.example/auth/sign-out']);
    expect([serverAddress(), currentSession(), await storage.readAll('account/')]).toEqual([
      'https://new.example',
      null,
      [],
    ]);
  });
});

test('unsent work outlasts an expired session, but not the arrival of another account', async () => {
  await claimDevice('ada');
  await storage.write({ 'account/ada/note': 'unsent' });
  await claimDevice('ada');
  expect(await storage.readAll('account/')).toEqual(['unsent']);
  await claimDevice('bo');
  expect(await storage.readAll('account/')).toEqual([]);
});

test('an edit made while the server is answering an earlier one is kept, and still unsent', () => {
  const store = createStore();
  store.dispatch(profileEdited({ city: 'Oslo' }));
  const sent = selectProfile(store.getState())!;
  store.dispatch(profileEdited({ heightCm: 170 }));
  store.dispatch(preferenceAnswered({ kind: 'profile', value: sent, askedWith: sent.updatedAt }));
  expect(store.getState().account).toMatchObject({
    values: { profile: { city: 'Oslo', heightCm: 170 } },
    unsent: { profile: true },
  });
});
