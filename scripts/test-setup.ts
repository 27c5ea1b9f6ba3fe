/** Worker threads and the command line run from the bundle, so tests need a fresh one. */
export async function setup(): Promise<void> {
  await import('./build-server');
}
