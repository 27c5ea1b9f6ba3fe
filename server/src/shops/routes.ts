import { compareProduct, getProductPicture, listShops } from '@outfit/contract';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import { listingsOf } from './comparison';
import { allShops } from './directory';
import { productPictureKey } from './offer-fields';

export function addShopRoutes(api: Api, { db, files }: Platform): void {
  api.route(listShops, async () => ({
    shops: (await allShops(db)).map(({ id, name, sample }) => ({ id, name, sample })),
  }));

  api.route(compareProduct, async ({ params }) => {
    const listings = await listingsOf(db, params.id);
    if (!listings) throw new ApiError('not_found');
    return { listings };
  });

  api.route(getProductPicture, async ({ params }) => {
    const bytes = await files.get(productPictureKey(params.id));
    if (!bytes) throw new ApiError('not_found');
    return { bytes, type: 'image/jpeg' as const };
  });
}
