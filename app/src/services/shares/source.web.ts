import { draggingOver } from './dragging';
import { linkIn } from './links';
import type { Share, ShareListener } from './types';

/** Where public/service-worker.js leaves the forms that the Web Share Target receives. */
const SHARED_FORMS = 'shared-forms';

async function collectSharedForms(listener: ShareListener): Promise<void> {
  const cache = await caches.open(SHARED_FORMS);
  for (const request of await cache.keys()) {
    const form = await (await cache.match(request))?.formData();
    // Of several tabs, only the one that removes a form takes it.
    if (!form || !(await cache.delete(request))) continue;
    const values = (...names: string[]): unknown[] =>
      names.flatMap((name) => (form as unknown as { getAll(name: string): unknown[] }).getAll(name));
    listener({
      photos: values('photos').filter((value) => value instanceof Blob),
      text: values('url', 'text').join(' '),
    });
  }
}

const shareOf = (data: DataTransfer): Share => ({
  photos: Array.from(data.files),
  text: `${data.getData('text/uri-list')} ${data.getData('text/plain')}`,
});

const isField = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Paste, drop and the Web Share Target. Text fields keep what is pasted or dropped into them. */
export function listenForShares(listener: ShareListener): () => void {
  const controller = new AbortController();
  const on = <Name extends keyof DocumentEventMap>(
    name: Name,
    handle: (event: DocumentEventMap[Name]) => void,
  ): void => document.addEventListener(name, handle, { signal: controller.signal });

  function take(event: Event, data: DataTransfer | null): void {
    const share = data && shareOf(data);
    if (!share || (share.photos.length === 0 && (isField(event.target) || !linkIn(share.text ?? '')))) return;
    event.preventDefault();
    listener(share);
  }

  on('paste', (event) => isField(event.target) || take(event, event.clipboardData));
  on('dragstart', (event) => event.target instanceof HTMLImageElement && event.preventDefault());
  on('dragover', (event) => {
    if (!event.dataTransfer?.types.some((type) => type === 'Files' || type === 'text/uri-list')) return;
    event.preventDefault();
    draggingOver.set(true);
  });
  on('dragleave', (event) => event.relatedTarget || draggingOver.set(false));
  on('drop', (event) => {
    draggingOver.set(false);
    take(event, event.dataTransfer);
  });

  // Browsers offer service workers and their caches only over https and on localhost.
  if (window.isSecureContext) collectSharedForms(listener).catch(console.warn);
  return () => controller.abort();
}
