import type { Box } from '@outfit/contract';
import { LRUCache } from 'lru-cache';
import { area, overlap, sharedArea } from './detect/boxes';
import type { Detector } from './detect';
import type { Parsing } from './detect/networks';

type Votes = Awaited<ReturnType<Detector['locate']>>;

interface Looks {
  votes?: Votes;
  closeUps: Parsing[];
}

const PHOTOS = 8;
const CLOSE_UPS_PER_PHOTO = 4;
const KEPT_MS = 15 * 60_000;
/** Frames that overlap this much show a garment at about the same scale. */
const SAME_VIEW = 0.75;

const holds = (frame: Box, box: Box): boolean => sharedArea(frame, box) > 0.99 * area(box);

/** Keeps what the detector saw in the last few photos, so that changing a box need not run it again. */
export class RecentPhotos {
  private readonly photos = new LRUCache<string, Looks>({ max: PHOTOS, ttl: KEPT_MS, ttlAutopurge: true });

  constructor(private readonly detector: Detector) {}

  /** Always looks afresh. */
  forScan(photoId: string): Detector {
    return this.noting(photoId, { closeUps: [] });
  }

  forBox(photoId: string, box: Box): Detector {
    const looks = this.photos.get(photoId) ?? { closeUps: [] };
    const afresh = this.noting(photoId, looks);
    return {
      ...afresh,
      locate: async (photo) => looks.votes ?? afresh.locate(photo),
      parse: async (photo, frame, patches) =>
        looks.closeUps.find((seen) => holds(seen.frame, box) && overlap(seen.frame, frame) > SAME_VIEW) ??
        afresh.parse(photo, frame, patches),
    };
  }

  private noting(photoId: string, looks: Looks): Detector {
    const { detector } = this;
    this.photos.set(photoId, looks);
    return {
      ...detector,
      locate: async (photo) => (looks.votes = await detector.locate(photo)),
      async parse(photo, frame, patches) {
        const parsing = await detector.parse(photo, frame, patches);
        looks.closeUps = [...looks.closeUps, parsing].slice(-CLOSE_UPS_PER_PHOTO);
        return parsing;
      },
    };
  }
}
