import { join } from 'node:path';
import { openFolderStore } from './folder';
import { openS3Store } from './s3';
import type { FileStore } from './store';

export { type FileStore, userKey } from './store';

export const openFileStore = async (dataDir: string, s3Url?: string): Promise<FileStore> =>
  s3Url ? openS3Store(s3Url) : openFolderStore(join(dataDir, 'files'));
