// Stand-ins for the native modules that scanning uses: jest.mock('expo-file-system', () => require('…/phone').fileSystem).

/** The phone's files by address. */
export const files = new Map<string, Uint8Array>();

const addressOf = (parts: (string | { uri: string })[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

class Directory {
  uri: string;
  exists = true;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = addressOf(parts);
  }
  create() {}
  list = () => [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  delete() {
    for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
  }
}

class File {
  uri: string;
  parentDirectory = new Directory();
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = addressOf(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get lastModified() {
    return [...files.keys()].indexOf(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  arrayBuffer = async () => files.get(this.uri)!.slice().buffer;
  copy = async (target: File) => void files.set(target.uri, files.get(this.uri)!);
  write = (bytes: Uint8Array) => void files.set(this.uri, bytes);
  delete = () => void files.delete(this.uri);
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    document: new Directory('file:///documents'),
    cache: new Directory('file:///cache'),
    appleSharedContainers: { group: new Directory('file:///group') },
  },
};

export const resized = jest.fn();

/** Every picture decodes to 12 megapixels, and is saved as its own bytes. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source: string) {
      const image = {
        width: 3024,
        height: 4032,
        release() {},
        async saveAsync() {
          const uri = `file:///cache/${crypto.randomUUID()}`;
          files.set(uri, files.get(source)!);
          return { uri };
        },
      };
      const context = {
        renderAsync: async () => image,
        resize(size: object) {
          resized(size);
          return context;
        },
        release() {},
      };
      return context;
    },
  },
};

const PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function photoFile(uri: string) {
  files.set(uri, new Uint8Array(Buffer.from(PNG, 'base64')));
  return uri;
}

function emitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    listen(listener: (event: Event) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}

const shareEvents = emitter<{ value: unknown }>();
const linkEvents = emitter<{ url: string }>();
let appGroup: string | undefined;
let launchUrl: string | null = null;

/** As on iOS: the extension leaves one share in the app group, where it stays until it is cleared. */
export const shareIntentModule = {
  addListener: (_: string, listener: (event: { value: unknown }) => void) => shareEvents.listen(listener),
  getShareIntent: async () => appGroup && shareEvents.emit({ value: appGroup }),
  clearShareIntent: () => void (appGroup = undefined),
};

export const linking = {
  getLinkingURL: () => launchUrl,
  addEventListener: (_: string, listener: (event: { url: string }) => void) => linkEvents.listen(listener),
};

export function shareFromIos(payload: object) {
  appGroup = JSON.stringify(payload);
  launchUrl = `outfitfinder://dataUrl=outfitfinderShareKey?nonce=${crypto.randomUUID()}#media`;
  linkEvents.emit({ url: launchUrl });
}

/** Android hands a running app its share at once. */
export const shareFromAndroid = (value: object) => shareEvents.emit({ value });
