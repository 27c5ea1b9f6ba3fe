// Runs the command in its arguments with TEST_DATABASE_URL naming a PostgreSQL server that lasts as long as it does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { installServices, startPostgres } from '../server/test/support/services';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Give a command to run.');

if (await installServices()) {
  const postgres = await startPostgres();
  // Ctrl-C reaches the command too; staying alive lets us stop the server after it.
  process.on('SIGINT', () => {});
  try {
    const child = spawn(command, args, {
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    });
    const [code] = (await once(child, 'exit')) as [number | null];
    process.exitCode = code ?? 1;
  } finally {
    await postgres.stop();
  }
} else {
  console.error('Skipped the tests on PostgreSQL and S3: they need micromamba to install the servers.');
  process.exitCode = process.env.CI ? 1 : 0;
}
