import type { Meaning } from './garment-words';

/** Ids of Google's product taxonomy. Any other is left to the title and the picture. */
// prettier-ignore
const IDS: Partial<Record<Meaning, number[]>> = {
  any_top: [212], any_bottom: [204], shorts: [207], skirt: [1581, 2331, 5344, 6228, 6229], any_dress: [2271, 5330],
  jumpsuit: [5250, 7132], any_outerwear: [203, 5598], vest: [1831], any_shoes: [187],
  any_bag: [101, 104, 3032], shoulder_bag: [106], tote: [5608], backpack: [100], duffel: [103], wallet: [2668],
  any_accessory: [167, 173, 188, 2020], belt: [169], gloves: [170], tie: [176], scarf: [177, 543673, 543674], sunglasses: [178],
  bracelet: [191], earrings: [194], necklace: [196], ring: [200], watch: [201], socks: [209],
  underwear: [208, 211, 213, 214, 215, 1578, 1772, 1807, 2302, 2562, 2580, 2745, 5513, 5834],
};

export const MEANING_OF_GOOGLE_ID = new Map(
  Object.entries(IDS).flatMap(([meaning, ids]) => ids.map((id) => [id, meaning as Meaning] as const)),
);

// prettier-ignore
export const GOOGLE_BABY_IDS = new Set([182, 5408, 5409, 5410, 5411, 5412, 5422, 5423, 5424, 5425, 5549, 5621, 5622, 5623, 5624, 5625, 5626]);

export const GOOGLE_OTHER_GOODS =
  /^(\d+ - )?(animals|arts & entertainment|business & industrial|cameras & optics|electronics|food, beverages|furniture|hardware|health & beauty|home & garden|media|office supplies|software|toys & games|vehicles & parts)\b(?!.*(glasses|watch))/;
