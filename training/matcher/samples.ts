import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CATEGORIES, type Box, type Category, type GarmentType } from '@outfit/contract';
import sharp from 'sharp';
import { toPixels, WHOLE, type Pixels } from '../../server/src/vision/photo/pixels';
import type { Mask } from '../../server/src/vision/types';

export interface LabelledItem {
  category: Category;
  box: Box;
  /** The types that its label may mean; empty where the label says no more than the category. */
  types: GarmentType[];
  /** Over the whole photo. Flat-lays have none. */
  mask?: Mask;
}

export interface LabelledPhoto {
  photo: Pixels;
  items: LabelledItem[];
  /** The wearer, clothes and all. */
  person?: Mask;
}

interface Annotations {
  images: { id: number; file_name: string; mask_file?: string; width: number; height: number }[];
  annotations: { image_id: number; category_id: number; label: string; bbox: number[]; iscrowd: number }[];
}

const TYPES_OF_LABEL: Record<string, GarmentType[]> = {
  blouse: ['blouse', 'shirt', 'tank_top'],
  shirt: ['shirt'],
  't-shirt': ['t_shirt'],
  top: ['tank_top', 't_shirt', 'blouse'],
  polo: ['polo'],
  longsleeve: ['t_shirt', 'sweater', 'sweatshirt'],
  sweater: ['sweater'],
  jumper: ['sweater', 'sweatshirt'],
  sweatshirt: ['sweatshirt', 'hoodie', 'sweater'],
  hoodie: ['hoodie'],
  vest: ['tank_top', 'vest'],
  jeans: ['jeans'],
  pants: ['trousers', 'joggers', 'jeans'],
  leggings: ['leggings'],
  shorts: ['shorts'],
  skirt: ['skirt'],
  dress: ['dress', 'evening_dress', 'skirt'],
  romper: ['jumpsuit'],
  blazer: ['blazer'],
  suit: ['blazer'],
  cardigan: ['cardigan'],
  coat: ['coat', 'trench_coat', 'puffer', 'parka'],
  jacket: ['jacket', 'denim_jacket', 'leather_jacket', 'puffer'],
  outwear: ['jacket', 'denim_jacket', 'leather_jacket', 'puffer', 'coat', 'trench_coat', 'parka', 'vest'],
  boots: ['boots', 'ankle_boots'],
  sandals: ['sandals'],
  heels: ['heels', 'sandals'],
  pumps: ['heels'],
  flats: ['flats', 'loafers'],
  loafers: ['loafers', 'dress_shoes'],
  sneakers: ['sneakers'],
  belt: ['belt'],
  bracelet: ['bracelet'],
  glasses: ['glasses', 'sunglasses'],
  sunglasses: ['sunglasses'],
  gloves: ['gloves'],
  hat: ['hat', 'cap', 'beanie'],
  necklace: ['necklace'],
  scarf: ['scarf'],
  tie: ['tie'],
  watch: ['watch'],
  ring: ['ring'],
};

const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8')) as T;

/** The training split of one of the two sets whose licences allow a shipped model. */
export async function* labelledPhotos(
  dataDir: string,
  set: 'ccp' | 'flatlay',
): AsyncGenerator<LabelledPhoto> {
  const folder = join(dataDir, 'detect', set, 'train');
  const { images, annotations } = readJson<Annotations>(join(folder, 'annotations.json'));
  const labels =
    set === 'ccp' ? readJson<Record<string, { label: string }>>(join(folder, 'labels.json')) : {};
  const labelIds = new Map(Object.entries(labels).map(([id, { label }]) => [label, Number(id)]));

  for (const { id, file_name, mask_file, width, height } of images) {
    const photo = await toPixels(sharp(join(folder, 'images', file_name)));
    const parts = mask_file
      ? await sharp(join(folder, 'masks', mask_file))
          .extractChannel(0)
          .raw()
          .toBuffer()
      : undefined;
    const items = annotations
      .filter((note) => note.image_id === id && !note.iscrowd)
      .map(({ label, category_id, bbox }): LabelledItem => {
        const [x, y, w, h] = bbox as [number, number, number, number];
        const labelId = labelIds.get(label);
        return {
          category: CATEGORIES[category_id - 1]!,
          types: TYPES_OF_LABEL[label.toLowerCase()] ?? [],
          box: parts ? { x: x / width, y: y / height, w: w / width, h: h / height } : WHOLE,
          mask: parts && { width, height, data: parts.map((part) => (part === labelId ? 255 : 0)) },
        };
      });
    yield {
      photo,
      items,
      person: parts && { width, height, data: parts.map((part) => (part === 0 ? 0 : 255)) },
    };
  }
}
