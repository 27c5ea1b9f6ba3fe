import { createScan, getScan, type ScanResult } from '@outfit/contract';
import sharp from 'sharp';
import type { Client } from './client';

/** A JPEG of one colour, in which the models find no clothes. */
export const blankPhoto = (background = 'navy'): Promise<Buffer> =>
  sharp({ create: { width: 320, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function endOfScan(user: Client, id: string): Promise<ScanResult> {
  let scan = await user.call(getScan, { params: { id } });
  while (scan.status === 'analysing')
    scan = await user.call(getScan, { params: { id }, query: { after: scan.revision } });
  return scan;
}

export const uploadPhoto = async (user: Client, image: Uint8Array, id?: string): Promise<string> =>
  (await user.call(createScan, { upload: { source: 'library', id }, image })).id;

export const scanPhoto = async (user: Client, image: Uint8Array): Promise<ScanResult> =>
  endOfScan(user, await uploadPhoto(user, image));
