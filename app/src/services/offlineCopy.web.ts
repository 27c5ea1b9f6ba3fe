const APP_FILE = /^\/(_expo|assets)\//;
const CACHE_PREFIX = 'app:';

async function copyApp(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  // Scripts are named by their content, so their names identify this version.
  const scripts = Array.from(
    document.querySelectorAll<HTMLScriptElement>('body script[src]'),
    ({ src }) => src,
  );
  const name = CACHE_PREFIX + scripts.join();
  const cache = await caches.open(name);
  const copy = async (url: string): Promise<void> => {
    if (!(await cache.match(url, { ignoreVary: true }))) await cache.add(url);
  };

  // Fonts, the language and the HEIC decoder are copied as the app comes to use them.
  new PerformanceObserver((loaded) => {
    for (const { name: url } of loaded.getEntries())
      if (APP_FILE.test(new URL(url).pathname)) copy(url).catch(() => undefined);
  }).observe({ type: 'resource', buffered: true });

  await Promise.all(scripts.map(copy));
  await copy('/');
  const outdated = (await caches.keys()).filter((other) => other.startsWith(CACHE_PREFIX) && other !== name);
  await Promise.all(outdated.map((other) => caches.delete(other)));
}

/** Lets the web app start without a connection. Browsers allow that only over https and on localhost. */
export function keepOfflineCopy(): void {
  if ('serviceWorker' in navigator && !__DEV__) copyApp().catch(console.warn);
}
