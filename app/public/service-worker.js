// Receives the Web Share Target's forms, and starts the app from the copy that offlineCopy.web.ts keeps.

const APP_FILE = /^\/(_expo|assets)\//;
/** A weak connection should not keep the app from starting. */
const PATIENCE_MS = 4000;

async function keepSharedForm(request) {
  const headers = { 'content-type': request.headers.get('content-type') };
  const forms = await caches.open('shared-forms');
  await forms.put(`/shared/${crypto.randomUUID()}`, new Response(await request.blob(), { headers }));
  return Response.redirect('/', 303);
}

async function startPage(request) {
  const copy = await caches.match('/', { ignoreVary: true });
  if (!copy) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? copy : response),
    () => copy,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, copy))]);
}

const appFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin) return;
  if (request.method === 'POST' && pathname === '/share-target') event.respondWith(keepSharedForm(request));
  else if (request.mode === 'navigate' && pathname === '/') event.respondWith(startPage(request));
  else if (APP_FILE.test(pathname)) event.respondWith(appFile(request));
});
