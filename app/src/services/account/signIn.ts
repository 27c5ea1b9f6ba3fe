import {
  APP_SIGN_IN_URI,
  authorizePath,
  createSession,
  type Credentials,
  ErrorCode,
  type Provider,
} from '@outfit/contract';
import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { call, RequestError } from '../api';
import { serverAddress } from '../serverAddress';
import { setSession } from '../session';

// On the web this page may be the provider's pop-up on its way back; it then reports to its opener and is closed.
if (Platform.OS === 'web' && new URLSearchParams(location.search).has('state')) maybeCompleteAuthSession();

export async function signIn(credentials: Credentials): Promise<void> {
  await setSession(await call(createSession, { body: credentials }));
}

/** Resolves without signing in when the user backs out. */
export async function signInWith(provider: Provider): Promise<void> {
  const redirectUri = Platform.OS === 'web' ? `${location.origin}/` : APP_SIGN_IN_URI;
  const request = new AuthRequest({ clientId: 'app', redirectUri });
  const result = await request.promptAsync({
    authorizationEndpoint: serverAddress() + authorizePath(provider),
  });
  if (result.type === 'success') {
    await signIn({ provider, code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '' });
  } else if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new RequestError(ErrorCode.catch('provider_refused').parse(result.params.error));
  }
}
