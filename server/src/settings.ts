import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { webAppPath } from './paths';

export type Environment = Record<string, string | undefined>;

/** Reads one feature's settings. A variable that is empty counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`A setting is wrong. ${problems.join('; ')}`);
}

/** A setting that names a file, and stands for what `read` makes of its text. */
export const fileHolding = <Content>(
  what: string,
  read: (text: string) => Content,
): z.ZodType<Content, string> =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(syscall ? `${path} cannot be read (${code})` : `${path} is not ${what}`);
      return z.NEVER;
    }
  });

export const privateKeyFile = fileHolding('a private key', createPrivateKey);

const folder = z.string().transform((path) => resolve(path));

export const Settings = z.object({
  DATA_DIR: folder.default(envPaths('ai-outfit-finder', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEB_DIR: folder.default(webAppPath),
  /** The address that users reach, when a proxy stands in front. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z.string().optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
});
export type Settings = z.output<typeof Settings>;
