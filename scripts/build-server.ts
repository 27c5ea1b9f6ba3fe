import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};
const workers = (await readdir('server/src', { recursive: true })).filter((file) =>
  file.endsWith('.worker.ts'),
);
const entryPoints = [
  ...workers.map((file) => ({ in: join('server/src', file), out: basename(file, '.ts') })),
  { in: 'server/src/cli/main.ts', out: 'cli' },
];

await mkdir('server/dist', { recursive: true });
for (const entryPoint of entryPoints) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    outdir: 'server/dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    charset: 'utf8',
    external: Object.keys(dependencies),
    write: false,
  });
  // Renamed into place, since another command may be starting from the same bundle.
  for (const { path, contents } of outputFiles) {
    const draft = `${path}.${process.pid}`;
    await writeFile(draft, contents, { mode: 0o755 });
    await rename(draft, path);
  }
}
