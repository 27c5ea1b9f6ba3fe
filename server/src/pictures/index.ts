import { getPicture, pictureClothes, pictureScanItem } from '@outfit/contract';
import type { Feature } from '../feature';
import { ApiError } from '../http/api-error';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import { itemInPhoto } from '../scans/photos';
import { pictureEachGarment, pictureGarments } from './garments';
import { renewEmbeddings } from './renewal';
import { pictureKey } from './store';

export { keepOfferPictures } from './offers';
export { listPictureOwners, readAppearances, sweepPictures } from './store';

const PHOTOS_PER_MINUTE = 120;

const renewPictures = defineJob('renew-pictures', {
  everyMinutes: 60,
  retries: 0,
  timeoutSeconds: 23 * 3600,
});

export function picturesFeature(platform: Platform): Feature {
  return {
    jobs: [renewPictures.handle((_, stopping) => renewEmbeddings(platform, stopping))],
    routes(api) {
      api.route(getPicture, async ({ userId, params }) => {
        const bytes = await platform.files.get(pictureKey(userId, params.id));
        if (!bytes) throw new ApiError('not_found');
        return { bytes, type: 'image/webp' as const };
      });
      api.route(pictureClothes, ({ userId, image }) => pictureEachGarment(platform, userId, image), {
        perMinute: PHOTOS_PER_MINUTE,
      });
      api.route(
        pictureScanItem,
        async ({ userId, body }) => {
          const { jpeg, item } = await itemInPhoto(platform, userId, body.scanId, body.itemId);
          return (await pictureGarments(platform, userId, jpeg, [item]))[0]!;
        },
        { perMinute: PHOTOS_PER_MINUTE },
      );
    },
  };
}
