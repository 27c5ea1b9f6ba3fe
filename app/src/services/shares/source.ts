import * as Linking from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import { dropSharedCopies } from '../photos/files';
import type { Share, ShareListener } from './types';

type Payload = Parameters<typeof parseShareIntent>[0];

/** A file's name comes unescaped, and one from the Files app by a path outside our own folders. */
const READABLE_ON_ANDROID = /^file:\/\/\/data\/[\w./ -]+$/;

function readShare(payload: Payload): Share {
  const { files, text } = parseShareIntent(payload, {});
  const paths = files?.map(({ path }) => path) ?? [];
  const sources = typeof payload === 'string' ? [] : (payload.files ?? []);
  // Android copies shared files by name, so namesakes overwrite each other.
  const isSound = (path: string): boolean =>
    READABLE_ON_ANDROID.test(path) && paths.indexOf(path) === paths.lastIndexOf(path);
  return { text, photos: paths.map((path, index) => (!isSound(path) && sources[index]?.contentUri) || path) };
}

/**
 * Listens to the native module itself. The library's hook holds one share as state, forgets it in the background,
 * and on iOS asks for it twice; here each event is one share, even when it equals the last.
 */
export function listenForShares(listener: ShareListener): () => void {
  const native = ShareIntentModule;
  if (!native) return () => undefined;
  const received: string[] = [];
  const shares = native.addListener('onChange', ({ value }) => {
    void native.clearShareIntent(getShareExtensionKey());
    const share = readShare(value);
    listener(share);
    received.push(...share.photos.map(String));
    dropSharedCopies(received).catch(console.warn);
  });
  // The iOS extension stores the share, then opens the app at an address with a fresh nonce.
  const collect = (url: string | null): void =>
    void (url?.includes('://dataUrl=') && native.getShareIntent(url));
  const links = Linking.addEventListener('url', ({ url }) => collect(url));
  if (Platform.OS === 'android') native.getShareIntent('');
  else collect(Linking.getLinkingURL());
  return () => {
    shares.remove();
    links.remove();
  };
}
