import {
  daysBetween,
  type Department,
  departmentFor,
  type Look,
  Occasion,
  type Piece,
  type Plan,
  type Stylebook,
  type WardrobeItem,
} from '@outfit/contract';
import { readProfile } from '../accounts/profile';
import type { Db } from '../db';
import { readRecords, readRecordsById, readWardrobe } from '../sync';
import type { Appearance } from '../vision/describe/types';
import type { Brief, Day, Wearer } from './composer/brief';
import { type Garment, isOneOf, ownedGarment } from './composer/garment';
import { WOMENSWEAR } from './composer/needs';

export interface Wearing {
  date: string;
  garments: readonly Garment[];
}

export interface Planned extends Wearing {
  plan: Plan;
  look?: Look;
  occasion?: Occasion;
}

/** One user's clothes, profile and plans, as the composer sees them. */
export interface Closet {
  wearer: Wearer;
  /** Where to shop for them; unset is everywhere. */
  department?: Department;
  owned: Garment[];
  /** Owned and not in the wash. */
  available: Garment[];
  planned: Planned[];
  garmentOf(piece: Piece): Garment | undefined;
}

export interface ClosetRecords {
  wearer?: Wearer;
  wardrobe: (WardrobeItem & { appearance?: Appearance })[];
  plans?: Plan[];
  stylebooks?: Stylebook[];
}

function departmentOf(wearer: Wearer, owned: Garment[]): Department | undefined {
  if (wearer.genderPresentation) return departmentFor(wearer);
  return owned.some((garment) => isOneOf(garment, WOMENSWEAR)) ? 'women' : undefined;
}

export function closetOf({ wearer = {}, wardrobe, plans = [], stylebooks = [] }: ClosetRecords): Closet {
  const garments = new Map(wardrobe.map((item) => [item.id, ownedGarment(item, item.appearance)]));
  const washing = new Set(wardrobe.filter(({ inWash }) => inWash).map(({ id }) => id));
  const owned = [...garments.values()].filter(({ toBuy }) => !toBuy);
  const books = new Map(stylebooks.map((book) => [book.id, book]));

  function garmentOf(piece: Piece): Garment | undefined {
    const { wardrobeItemId, offerId, offer, category, note } = piece;
    const known = garments.get(wardrobeItemId ?? '');
    if (known) return { ...known, piece };
    if (!category) return undefined;
    const id = wardrobeItemId ?? offerId ?? note;
    const item = {
      id,
      name: offer?.title ?? note,
      category,
      color: '',
      status: 'wishlist' as const,
      updatedAt: '',
    };
    return { ...ownedGarment(item), piece };
  }

  const planned = plans.map((plan): Planned => {
    const book = books.get(plan.stylebookId ?? '');
    const look = book?.looks.find(({ id }) => id === plan.lookId) ?? book?.looks[0];
    const occasion = plan.occasion ?? Occasion.safeParse(book?.occasion).data;
    return {
      plan,
      date: plan.date,
      look,
      occasion,
      garments: look?.pieces.flatMap((p) => garmentOf(p) ?? []) ?? [],
    };
  });

  const available = owned.filter(({ id }) => !washing.has(id));
  return { wearer, department: departmentOf(wearer, owned), owned, available, planned, garmentOf };
}

export async function openCloset(db: Db, userId: string, overrides?: Wearer | null): Promise<Closet> {
  const [profile, wardrobe, plans] = await Promise.all([
    readProfile(db, userId),
    readWardrobe(db, userId),
    readRecords(db, userId, 'plans'),
  ]);
  // Every chat reply adds a stylebook, and only the planned ones matter here.
  const planned = plans.flatMap(({ stylebookId }) => stylebookId ?? []);
  const stylebooks = await readRecordsById(db, userId, 'stylebooks', planned);
  return closetOf({ wearer: { ...profile, ...overrides }, wardrobe, plans, stylebooks });
}

function daysFromWear(wearings: readonly Wearing[], date: string): Map<string, number> {
  const nearest = new Map<string, number>();
  for (const wearing of wearings) {
    const days = Math.abs(daysBetween(wearing.date, date));
    if (days === 0) continue;
    for (const { id } of wearing.garments) nearest.set(id, Math.min(days, nearest.get(id) ?? days));
  }
  return nearest;
}

/** `alsoWorn` are looks that are chosen but not planned yet. */
export function briefFor(
  closet: Closet,
  day: Day,
  given: Partial<Brief>,
  alsoWorn: readonly Wearing[] = [],
): Brief {
  return {
    day,
    occasion: 'everyday',
    wearer: closet.wearer,
    wishes: {},
    seed: 0,
    taken: [],
    locked: [],
    daysFromWear: daysFromWear([...closet.planned, ...alsoWorn], day.date),
    ...given,
  };
}
