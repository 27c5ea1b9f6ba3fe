import { analyseSelfie, suggestStyleTags } from '@outfit/contract';
import type { Feature } from '../feature';
import { ownedGarment } from '../outfits/composer/garment';
import type { Platform } from '../platform';
import { recentItems } from '../scans/items';
import { readWardrobe } from '../sync';
import { decodePhoto } from '../vision/photo/decode';
import { readSkin } from './skin';
import { stylesOf } from './style';

const SELFIE_SIDE = 512;
const SCANNED_ITEMS = 60;

export function analysisFeature({ db, vision }: Platform): Feature {
  return {
    routes(api) {
      // The selfie exists only in this request's memory.
      api.route(
        analyseSelfie,
        async ({ image }) => {
          const photo = await decodePhoto((await vision.preparePhoto(image)).jpeg, SELFIE_SIDE);
          return readSkin(photo, await vision.findSkin(photo));
        },
        { perMinute: 30 },
      );

      api.route(suggestStyleTags, async ({ userId }) => {
        const [wardrobe, scanned] = await Promise.all([
          readWardrobe(db, userId),
          recentItems(db, userId, SCANNED_ITEMS),
        ]);
        const pieces = wardrobe.map((item) => ownedGarment(item, item.appearance));
        return { styleTags: stylesOf([...pieces, ...scanned.map(({ appearance }) => appearance)]) };
      });
    },
  };
}
