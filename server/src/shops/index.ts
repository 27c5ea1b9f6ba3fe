import { z } from 'zod';
import type { Feature } from '../feature';
import { defineJob } from '../jobs';
import { rootCause } from '../log';
import type { Platform } from '../platform';
import { readSettings } from '../settings';
import type { Terminal } from '../task';
import { allShops, findShop, isDue, realShops, shopLine } from './directory';
import { importShop } from './import/from-source';
import { createShopLock } from './import/lock';
import { removeShop } from './removal';
import { addShopRoutes } from './routes';
import { ensureSampleShop } from './sample';
import { ShopError } from './shop-error';
import type { Shop } from './tables';
import { addShopTask, listShopsTask, refreshShopsTask, removeShopTask } from './tasks';

const ShopSettings = z.object({ SHOP_REFRESH_HOURS: z.coerce.number().positive().default(12) });

export const refreshDueShops = defineJob('shops-refresh', {
  everyMinutes: 10,
  retries: 0,
  timeoutSeconds: 23 * 3600,
});

export function shopsFeature(platform: Platform): Feature {
  const { db, jobs, log } = platform;
  const { SHOP_REFRESH_HOURS } = readSettings(ShopSettings, platform.env);
  const inTurn = createShopLock(platform.database);
  const ensureSample = (): Promise<void> => inTurn('sample', () => ensureSampleShop(platform));
  const isDueNow = (shop: Shop): boolean => isDue(shop, SHOP_REFRESH_HOURS, new Date());

  /** One shop's failure does not stop the others. Returns the names of those that failed. */
  async function refresh(
    wanted: (shop: Shop) => boolean,
    terminal: Terminal,
    acceptSmaller?: boolean,
  ): Promise<string[]> {
    const failed: string[] = [];
    for (const { id, source, name } of (await realShops(db)).filter(wanted)) {
      await inTurn(source, async () => {
        // While this waited for its turn, the shop may have been refreshed or removed.
        const isStillWanted = (await realShops(db)).some((shop) => shop.id === id && wanted(shop));
        if (isStillWanted) await importShop(platform, { source, acceptSmaller }, terminal);
      }).catch((error: Error) => {
        terminal.signal.throwIfAborted();
        terminal.progress(`${name}: ${(rootCause(error) as Error).message}`);
        failed.push(name);
      });
    }
    return failed;
  }

  return {
    routes: (api) => addShopRoutes(api, platform),

    async prepare() {
      await ensureSample();
      if ((await realShops(db)).some(isDueNow)) await jobs.enqueue(refreshDueShops, {});
    },

    jobs: [
      refreshDueShops.handle(async (_data, signal) => {
        const note = (line: string): void => log.info(line);
        const failed = await refresh(isDueNow, { result: note, progress: note, signal });
        if (failed.length > 0)
          log.warn({ shops: failed }, 'Shops could not be refreshed; "shop list" says why');
      }),
    ],

    tasks: [
      addShopTask.handle((request, terminal) =>
        inTurn(request.source, () => importShop(platform, request, terminal)),
      ),

      refreshShopsTask.handle(async ({ shop, acceptSmaller }, terminal) => {
        const only = shop === undefined ? undefined : await findShop(db, shop);
        const failed = await refresh(({ id }) => !only || id === only.id, terminal, acceptSmaller);
        if (failed.length > 0)
          throw new ShopError(`Not refreshed: ${failed.join(', ')}. The last good catalogue stays in place.`);
      }),

      removeShopTask.handle(async ({ shop }, terminal) => {
        const { id, name } = await findShop(db, shop);
        await removeShop(platform, id);
        terminal.result(`Removed ${name}`);
        await ensureSample();
      }),

      listShopsTask.handle(async ({ json = false }, terminal) => {
        const known = await allShops(db);
        for (const shop of known) terminal.result(await shopLine(db, shop, json));
        if (known.every((shop) => shop.sample))
          terminal.progress('No shop has been added. Use "shop add FILE_OR_URL".');
      }),
    ],
  };
}
