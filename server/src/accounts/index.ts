import { deleteAccount, exportAccount, getAccount, getProfile, putProfile } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import type { Feature } from '../feature';
import { userKey } from '../files';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { defineJob } from '../jobs';
import { openMail } from '../mail';
import type { Platform } from '../platform';
import { eraseAccount, removeFilesJob, revokeJob, zipAccount } from './departure';
import { forgetOldCodes } from './email-codes';
import { keepNewest } from './preferences';
import { readProfile, storedProfile } from './profile';
import { configuredProviders } from './providers';
import { forgetExpiredTickets } from './providers/tickets';
import { findSession, forgetExpiredSessions } from './sessions';
import { serveSignIn } from './sign-in-routes';
import { identities } from './tables';
import { accountOf } from './users';

export { readProfile };

export const tidyJob = defineJob('accounts-tidy', { everyMinutes: 60 });

interface Dependencies {
  /** Every feature's records of one user. */
  exportAccount(userId: string): Promise<object>;
}

export function accountsFeature(platform: Platform, everything: Dependencies): Feature {
  const { db, env, files, settings } = platform;
  const sendMail = openMail(env);
  const providers = configuredProviders(env);

  function routes(api: Api): void {
    serveSignIn(api, platform, providers, sendMail);
    api.route(getProfile, async ({ userId }) => {
      const profile = await readProfile(db, userId);
      if (!profile) throw new ApiError('not_found', 'No profile has been saved yet.');
      return { ...profile, userId };
    });
    api.route(putProfile, async ({ userId, body }) => ({
      ...(await keepNewest(db, storedProfile, userId, body)),
      userId,
    }));
    api.route(getAccount, ({ userId }) => accountOf(db, userId));
    api.route(deleteAccount, ({ userId }) => eraseAccount(platform, userId));
    api.route(
      exportAccount,
      async ({ userId, reply }) => {
        const zip = await zipAccount(files, userId, await everything.exportAccount(userId));
        await reply.type('application/zip').header('content-disposition', 'attachment').send(zip);
      },
      { perMinute: 5 },
    );
  }

  return {
    routes,
    authenticate: async (token) => (await findSession(db, 'access', token))?.userId,
    exportAccount: async (userId) => ({
      account: await accountOf(db, userId),
      profile: await readProfile(db, userId),
      signIns: await db
        .select({ provider: identities.provider, subject: identities.subject })
        .from(identities)
        .where(eq(identities.userId, userId)),
    }),
    jobs: [
      removeFilesJob.handle(({ userId }) => files.removeAll(userKey(userId))),
      revokeJob.handle(async ({ provider, grant }) => providers[provider]?.revoke(grant)),
      tidyJob.handle(async () => {
        await forgetExpiredSessions(db);
        await forgetOldCodes(db);
        await forgetExpiredTickets(db);
      }),
    ],
    notSetUp: [
      !sendMail &&
        (settings.DATABASE_URL
          ? 'SMTP_URL: required with DATABASE_URL. Nobody can sign in by e-mail until it is set.'
          : 'SMTP_URL: mails sign-in codes. Until then they are printed here.'),
      !providers.apple && 'APPLE_CLIENT_ID: sign-in with Apple.',
      !providers.google && 'GOOGLE_CLIENT_ID: sign-in with Google.',
    ].filter((line) => line !== false),
  };
}
