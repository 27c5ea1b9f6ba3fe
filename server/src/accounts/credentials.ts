import type { Credentials } from '@outfit/contract';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { redeemCode } from './email-codes';
import type { Providers } from './providers';
import { redeemBrowserCode } from './providers/browser-flow';
import { ID_TOKEN_MAX_AGE_SECONDS } from './providers/openid';
import { isFirstUse } from './providers/tickets';
import { fromNow } from './time';
import { userOfAddress, userOfIdentity } from './users';

/** The user who holds these credentials; a first sign-in makes the account. */
export async function userOfCredentials(db: Db, providers: Providers, given: Credentials): Promise<string> {
  if (given.provider === 'email') {
    await redeemCode(db, given.email, given.code);
    return userOfAddress(db, given.email);
  }
  const { provider: name } = given;
  const provider = providers[name];
  if (!provider) throw new ApiError('provider_refused', `This server does not offer sign-in with ${name}.`);
  if ('codeVerifier' in given) {
    return userOfIdentity(db, name, await redeemBrowserCode(db, name, given.code, given.codeVerifier));
  }

  const identity = await provider.verifyToken(given);
  // Known by its claims, since one signature can be spelled in several ways.
  const [, claims = ''] = given.idToken.split('.');
  if (!(await isFirstUse(db, claims, fromNow(2 * ID_TOKEN_MAX_AGE_SECONDS * 1000)))) {
    throw new ApiError('provider_refused', 'This token has been used already.');
  }
  return userOfIdentity(db, name, identity);
}
