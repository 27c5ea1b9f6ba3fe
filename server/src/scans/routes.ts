import {
  addScanItem,
  createScan,
  createScanFromLink,
  deleteScan,
  editScanItem,
  getScan,
  getScanItemPicture,
  getScanPhoto,
  listScans,
  refineOffers,
  removeScanItem,
  rescan,
} from '@outfit/contract';
import type { Api } from '../http/api';
import { refineItem } from '../offers';
import type { Platform } from '../platform';
import type { Web } from '../web';
import { addItem, editItem, removeItem } from './editing';
import { removeScan, startRescan, startScan } from './intake';
import { findItem } from './items';
import { pictureAtLink } from './links';
import { itemPicture, scanPicture } from './photos';
import { awaitScan, pageOfScans, readScan } from './reading';
import { readShopper } from './shopper';

/** Under the idle limits of proxies and phones. */
const LONGEST_WAIT_MS = 20_000;
const MODEL_CALLS = { perMinute: 600 };

export function scanRoutes(api: Api, platform: Platform, web: Web): void {
  const { db, vision } = platform;

  api.route(createScan, ({ userId, upload, image }) =>
    startScan(platform, { ...upload, userId }, () => vision.preparePhoto(image)),
  );
  api.route(
    createScanFromLink,
    ({ userId, body: { id, url } }) =>
      startScan(platform, { userId, id, source: 'share' }, async () =>
        vision.preparePhoto(await pictureAtLink(web, url)),
      ),
    { perMinute: 30 },
  );
  api.route(rescan, ({ userId, params, body }) => startRescan(platform, { ...params, userId }, body?.id));
  api.route(deleteScan, ({ userId, params }) => removeScan(platform, { ...params, userId }));

  api.route(listScans, ({ userId, query }) => pageOfScans(db, userId, query));
  api.route(
    getScan,
    ({ userId, params: { id }, query: { after }, wait }) =>
      after === undefined
        ? readScan(db, userId, id)
        : awaitScan(platform, { userId, id }, after, wait(LONGEST_WAIT_MS)),
    { waitsWith: 'after' },
  );
  api.route(getScanPhoto, ({ userId, params, query }) =>
    scanPicture(platform, { ...params, userId }, query.size),
  );

  api.route(
    addScanItem,
    ({ userId, params, body }) => addItem(platform, { ...params, userId }, body),
    MODEL_CALLS,
  );
  api.route(
    editScanItem,
    ({ userId, params: { id, itemId }, body }) => editItem(platform, { userId, id }, itemId, body),
    MODEL_CALLS,
  );
  api.route(removeScanItem, ({ userId, params: { id, itemId } }) =>
    removeItem(platform, { userId, id }, itemId),
  );
  api.route(
    getScanItemPicture,
    ({ userId, params: { id, itemId }, query }) => itemPicture(platform, userId, id, itemId, query.style),
    MODEL_CALLS,
  );
  api.route(
    refineOffers,
    async ({ userId, params: { id, itemId }, body }) => {
      const item = await findItem(db, userId, id, itemId);
      const shopper = await readShopper(db, userId);
      const language = body.language ?? shopper.language;
      const offers = await refineItem({ db, embedText: vision.embedText }, item, body, {
        ...shopper,
        language,
      });
      return { offers: offers.map((offer) => ({ ...offer, detectedItemId: itemId })) };
    },
    MODEL_CALLS,
  );
}
