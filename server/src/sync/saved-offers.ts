import {
  CATEGORY_OF_TYPE,
  defaultTraits,
  type GarmentType,
  Id,
  type Offer,
  type Piece,
  type RecordKind,
  type Records,
  type WardrobeItem,
} from '@outfit/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../db';
import { offerColumns, offerFields } from '../shops/offer-fields';
import { products, shops } from '../shops/tables';
import { bodiesWhere, isAmong } from './read';

type AnyRecord = Records[RecordKind];
type Holder = Piece | WardrobeItem;

interface Source {
  offer: Offer;
  type?: GarmentType | null;
}

const holdersOf = (record: AnyRecord): Holder[] =>
  'looks' in record ? record.looks.flatMap(({ pieces }) => pieces) : 'category' in record ? [record] : [];

const lacksCopy = ({ offerId, offer }: Holder): boolean => Boolean(offerId) && !offer;

async function fromCatalogue(db: Db, offerIds: string[]): Promise<Source[]> {
  const rows = await db
    .select({ ...offerColumns, type: products.type })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(
      inArray(
        products.id,
        [...new Set(offerIds)].filter((id) => Id.safeParse(id).success),
      ),
    );
  return rows.map((row) => ({
    offer: { ...offerFields(row), matchType: 'exact', similarity: 1 },
    type: row.type,
  }));
}

function filledItem(item: WardrobeItem, { offer, type: offered }: Source): WardrobeItem {
  const type = item.type ?? (offered && CATEGORY_OF_TYPE[offered] === item.category ? offered : undefined);
  const { imageUrl, price, currency } = offer;
  return { imageUrl, price, currency, type, ...defaultTraits(item.category, type), ...item, offer };
}

/** Gives whatever names only an `offerId` its copy of the offer: the one that its record had, or else the shop's. */
export async function withOfferCopies<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  edits: Records[Kind][],
): Promise<Records[Kind][]> {
  const bare = edits.filter((edit) => holdersOf(edit).some(lacksCopy));
  if (bare.length === 0) return edits;
  const offerIds = bare.flatMap(holdersOf).flatMap(({ offerId }) => offerId ?? []);
  const stored = await bodiesWhere(db, userId, kind, isAmong(bare.map(({ id }) => id)));
  const kept = stored
    .flatMap(holdersOf)
    .flatMap((holder) => (holder.offer ? { ...holder, offer: holder.offer } : []));
  const sources = new Map<unknown, Source>(
    [...(await fromCatalogue(db, offerIds)), ...kept].map((source) => [source.offer.id, source]),
  );
  const sourceOf = (holder: Holder): Source | undefined =>
    holder.offer ? undefined : sources.get(holder.offerId);
  const filledPiece = (piece: Piece): Piece => ({ ...piece, offer: sourceOf(piece)?.offer ?? piece.offer });

  function filled(edit: AnyRecord): AnyRecord {
    if ('looks' in edit)
      return {
        ...edit,
        looks: edit.looks.map((look) => ({ ...look, pieces: look.pieces.map(filledPiece) })),
      };
    const source = 'category' in edit && sourceOf(edit);
    return source ? filledItem(edit, source) : edit;
  }
  return edits.map(filled) as Records[Kind][];
}
