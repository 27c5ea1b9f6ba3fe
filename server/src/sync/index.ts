import {
  picturesOf,
  RECORD_KINDS,
  type RecordKind,
  type Records,
  SYNC_LIMITS,
  SYNC_ROUTES,
  type WardrobeItem,
  withPictures,
} from '@outfit/contract';
import type { Feature } from '../feature';
import { defineJob } from '../jobs';
import { keepOfferPictures, listPictureOwners, readAppearances, sweepPictures } from '../pictures';
import type { Platform } from '../platform';
import type { Appearance } from '../vision/describe/types';
import { mergeRecords } from './merge';
import { readChanges, readRecords, readRecordsById } from './read';
import { withOfferCopies } from './saved-offers';

export { readRecords, readRecordsById };

const sweepUnusedPictures = defineJob('sweep-unused-pictures', { everyMinutes: 24 * 60 });

/** Each offer and its picture become the user's own copy, so the versions returned may differ from those given. */
export async function saveRecords<Kind extends RecordKind>(
  platform: Pick<Platform, 'db' | 'files'>,
  userId: string,
  kind: Kind,
  sent: Records[Kind][],
): Promise<Records[Kind][]> {
  const edits = await withOfferCopies(platform.db, userId, kind, sent);
  const copies = await keepOfferPictures(platform, userId, edits.flatMap(picturesOf));
  const kept = edits.map((edit) => withPictures(edit, copies));
  return mergeRecords(platform.db, userId, kind, kept);
}

/** Owned and wished-for items. One that came without a picture has no appearance. */
export async function readWardrobe(
  db: Platform['db'],
  userId: string,
): Promise<(WardrobeItem & { appearance?: Appearance })[]> {
  const items = await readRecords(db, userId, 'wardrobe');
  const appearances = await readAppearances(db, userId, items.flatMap(picturesOf));
  return items.map((item) => ({
    ...item,
    appearance: appearances.get(item.imageUrl ?? item.offer?.imageUrl ?? ''),
  }));
}

export async function sweepAllPictures(platform: Pick<Platform, 'db' | 'files'>, now: Date): Promise<void> {
  const { db } = platform;
  for (const userId of await listPictureOwners(db)) {
    const holders = [
      ...(await readRecords(db, userId, 'wardrobe')),
      ...(await readRecords(db, userId, 'stylebooks')),
    ];
    await sweepPictures(platform, userId, holders.flatMap(picturesOf), now);
  }
}

const withOwner = (records: WardrobeItem[], userId: string): (WardrobeItem & { userId: string })[] =>
  records.map((record) => ({ ...record, userId }));

export function syncFeature(platform: Platform): Feature {
  const { db } = platform;
  return {
    routes(api) {
      for (const kind of RECORD_KINDS) {
        // The three pairs of routes differ only in their records.
        const { pull, push } = SYNC_ROUTES[kind] as typeof SYNC_ROUTES.wardrobe;
        const typedKind = kind as 'wardrobe';
        api.route(pull, async ({ userId, query }) => {
          const changes = await readChanges(db, userId, typedKind, query);
          return { ...changes, records: withOwner(changes.records, userId) };
        });
        api.route(
          push,
          async ({ userId, body }) => ({
            records: withOwner(await saveRecords(platform, userId, typedKind, body.records), userId),
          }),
          { maxBytes: SYNC_LIMITS.bytesPerCall },
        );
      }
    },
    jobs: [sweepUnusedPictures.handle(() => sweepAllPictures(platform, new Date()))],
    exportAccount: async (userId) =>
      Object.fromEntries(
        await Promise.all(RECORD_KINDS.map(async (kind) => [kind, await readRecords(db, userId, kind)])),
      ),
  };
}
