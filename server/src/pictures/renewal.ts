import { CATEGORY_OF_TYPE } from '@outfit/contract';
import { gt, isNull, lt, or } from 'drizzle-orm';
import type { Platform } from '../platform';
import { EMBEDDER_ID } from '../vision/describe/types';
import { PhotoError } from '../vision/photo/photo-error';
import { describedAs, pictureKey, picturesAt, pictureUrl } from './store';
import { pictures } from './tables';

type Studio = Pick<Platform, 'db' | 'files' | 'vision'>;
type Outdated = Pick<typeof pictures.$inferSelect, 'userId' | 'id' | 'appearance'>;

const BATCH = 200;
// Unlike "is distinct from", this can use the index.
const isOutdated = or(
  isNull(pictures.embedderId),
  lt(pictures.embedderId, EMBEDDER_ID),
  gt(pictures.embedderId, EMBEDDER_ID),
);

async function renew({ db, files, vision }: Studio, { userId, id, appearance }: Outdated): Promise<void> {
  const webp = await files.get(pictureKey(userId, id));
  const told = appearance ? { category: CATEGORY_OF_TYPE[appearance.type], type: appearance.type } : {};
  const reading =
    webp &&
    (await vision.readProduct(webp, told).catch((error: unknown) => {
      if (error instanceof PhotoError) return undefined;
      throw error;
    }));
  // Colour and pattern stand, since they were read through the item's mask. A lost picture is not tried again.
  const renewed = reading
    ? describedAs({ ...reading.appearance, ...appearance })
    : { embedding: null, embedderId: EMBEDDER_ID };
  await db
    .update(pictures)
    .set(renewed)
    .where(picturesAt(userId, [pictureUrl(id)]));
}

/** Embeds again whatever an earlier model embedded, so that old clothes compare with new scans and products. */
export async function renewEmbeddings(studio: Studio, stopping: AbortSignal): Promise<void> {
  for (;;) {
    const outdated = await studio.db
      .select({ userId: pictures.userId, id: pictures.id, appearance: pictures.appearance })
      .from(pictures)
      .where(isOutdated)
      .limit(BATCH);
    if (outdated.length === 0) return;
    for (const picture of outdated) {
      if (stopping.aborted) return;
      await renew(studio, picture);
    }
  }
}
