import { type Pixels, WHOLE } from '../photo/pixels';
import type { Mask } from '../types';
import type { Networks } from './networks';
import { PARTS } from './parts';

const PATCHES = 320;
const SKIN = PARTS.indexOf('skin');

export async function findSkin(networks: Networks, photo: Pixels): Promise<Mask> {
  const { columns, rows, shares } = await networks.parse(photo, WHOLE, PATCHES);
  const data = Uint8Array.from(
    { length: columns * rows },
    (_, cell) => 255 * shares[cell * PARTS.length + SKIN]!,
  );
  return { width: columns, height: rows, data };
}
