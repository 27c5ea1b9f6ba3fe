import { PassThrough, type Readable } from 'node:stream';
import type { Provider } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { type FileStore, userKey } from '../files';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import type { Grant } from './providers/openid';
import { emailCodes, identities, users } from './tables';
import { fromNow, MINUTE } from './time';

export const removeFilesJob = defineJob<{ userId: string }>('accounts-remove-files', { retries: 12 });
export const revokeJob = defineJob<{ provider: Provider; grant: Grant }>('accounts-revoke', { retries: 12 });

export async function eraseAccount({ db, jobs, files }: Platform, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    for (const { provider, grant } of await tx
      .select()
      .from(identities)
      .where(eq(identities.userId, userId))) {
      if (grant) await jobs.enqueue(revokeJob, { provider, grant }, { tx });
    }
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await tx.delete(emailCodes).where(eq(emailCodes.email, user.email));
    // A second pass, for an upload that was under way or a crash before the first.
    await jobs.enqueue(removeFilesJob, { userId }, { tx, startAfter: fromNow(5 * MINUTE) });
  });
  await files.removeAll(userKey(userId));
}

/** Reads each file only when the download reaches it, so an account of any size takes little memory. */
export async function zipAccount(files: FileStore, userId: string, records: object): Promise<Readable> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error) => output.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), 'account.json');
  const folder = userKey(userId);
  for await (const key of files.list(folder)) {
    zip.addReadStreamLazy(key.slice(folder.length + 1), { compress: false }, (give) => {
      files.get(key).then(
        (bytes) => give(null, new PassThrough().end(bytes)),
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
