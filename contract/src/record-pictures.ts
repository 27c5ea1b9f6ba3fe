import type { Offer } from './offers';
import type { RecordKind, Records } from './records';

type AnyRecord = Records[RecordKind];

/** The path of every picture that a record shows. */
export function picturesOf(record: AnyRecord): string[] {
  const paths =
    'looks' in record
      ? record.looks.flatMap(({ pieces }) => pieces.map(({ offer }) => offer?.imageUrl))
      : 'category' in record
        ? [record.imageUrl, record.offer?.imageUrl]
        : [];
  return paths.filter((path): path is string => Boolean(path));
}

/** The record with each picture that has a replacement replaced. */
export function withPictures<T extends AnyRecord>(record: T, replacements: Map<string, string>): T {
  const replaced = (path: string): string => replacements.get(path) ?? path;
  const withOffer = <Holder extends { offer?: Offer | null }>(holder: Holder): Holder =>
    holder.offer
      ? { ...holder, offer: { ...holder.offer, imageUrl: replaced(holder.offer.imageUrl) } }
      : holder;

  if ('looks' in record) {
    return {
      ...record,
      looks: record.looks.map((look) => ({ ...look, pieces: look.pieces.map(withOffer) })),
    };
  }
  if (!('category' in record)) return record;
  const item = withOffer<Records['wardrobe']>(record);
  return { ...record, ...item, ...(item.imageUrl && { imageUrl: replaced(item.imageUrl) }) };
}
