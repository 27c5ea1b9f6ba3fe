import { createHash } from 'node:crypto';
import { type FileStore, userKey } from '../files';
import type { Picture } from '../http/api';
import { ApiError } from '../http/api-error';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import { cropPhoto } from '../vision/photo/crop';
import { preparePhoto } from '../vision/photo/decode';
import { findItem, type StoredItem } from './items';
import { findScan, requireScan, type ScanKey, type ScanRow } from './rows';

const THUMBNAIL_SIDE = 400;

type StoredPhoto = Pick<ScanRow, 'userId' | 'id' | 'imageHash' | 'createdAt'>;

export const hashOf = (jpeg: Uint8Array): string => createHash('sha256').update(jpeg).digest('hex');

export const scanFolder = ({ userId, id }: ScanKey): string => userKey(userId, 'scans', id);

/** Each upload for one id has its own file, so that neither it nor its removal can touch another's photo. */
export const photoKey = (scan: StoredPhoto): string =>
  `${scanFolder(scan)}/${scan.createdAt.getTime()}-${scan.imageHash}.jpg`;

export const strayPhotoJob = defineJob<ScanKey & { file: string }>('scan-stray-photo', { retries: 12 });

export async function removeStrayPhoto(
  { db, files }: Platform,
  { file, ...key }: ScanKey & { file: string },
): Promise<void> {
  const scan = await findScan(db, key);
  if (!scan || photoKey(scan) !== file) await files.remove(file);
}

export async function readPhoto(files: FileStore, scan: StoredPhoto): Promise<Buffer> {
  const jpeg = await files.get(photoKey(scan));
  if (!jpeg) throw new ApiError('not_found');
  return jpeg;
}

export async function scanPicture(
  { db, files }: Platform,
  key: ScanKey,
  size: 'full' | 'thumbnail',
): Promise<Picture> {
  const jpeg = await readPhoto(files, await requireScan(db, key));
  return {
    type: 'image/jpeg',
    bytes: size === 'full' ? jpeg : (await preparePhoto(jpeg, THUMBNAIL_SIDE)).jpeg,
  };
}

export async function itemInPhoto(
  { db, files }: Platform,
  userId: string,
  scanId: string,
  itemId: string,
): Promise<{ jpeg: Buffer; item: StoredItem }> {
  const item = await findItem(db, userId, scanId, itemId);
  return { item, jpeg: await readPhoto(files, await requireScan(db, { userId, id: scanId })) };
}

export async function itemPicture(
  platform: Platform,
  userId: string,
  scanId: string,
  itemId: string,
  style: 'cutout' | 'crop',
): Promise<Picture> {
  const { jpeg, item } = await itemInPhoto(platform, userId, scanId, itemId);
  return style === 'crop'
    ? { type: 'image/jpeg', bytes: await cropPhoto(jpeg, item.box) }
    : { type: 'image/webp', bytes: (await platform.vision.cutOut(jpeg, [item]))[0]! };
}
