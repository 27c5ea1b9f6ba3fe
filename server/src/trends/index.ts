import {
  arrangeOffers,
  CATEGORY_OF_TYPE,
  closestLanguage,
  garmentOfTrend,
  listTrendOffers,
  listTrends,
  trendTitle,
} from '@outfit/contract';
import { and, desc, eq } from 'drizzle-orm';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { translatorFor } from '../i18n';
import type { NotifyAll } from '../notifications';
import type { Platform } from '../platform';
import { readShopper } from '../scans/shopper';
import { offerColumns, offerFields, productPictureUrl } from '../shops/offer-fields';
import { products, shops } from '../shops/tables';
import { announceTrends } from './announce';
import { cachedTrends } from './cache';
import { announceTask } from './command';
import { offeredTo, productColor } from './counting';

const MOST_OFFERS = 30;

export function trendsFeature({ db }: Platform, { notifyAll }: { notifyAll: NotifyAll }): Feature {
  const trendsFor = cachedTrends(db);

  function routes(api: Api): void {
    api.route(listTrends, async ({ userId, query }) => {
      const shopper = await readShopper(db, userId);
      const locale = query.locale ? closestLanguage([query.locale]) : shopper.language;
      const t = await translatorFor(locale);
      const trends = (await trendsFor(shopper.department)).map(({ pictureId, ...trend }) => {
        const { color, type } = garmentOfTrend(trend.id);
        const tags = [...new Set([CATEGORY_OF_TYPE[type], type, color])];
        return {
          ...trend,
          title: trendTitle(trend.id, t, locale),
          imageUrl: productPictureUrl(pictureId),
          tags,
          locale,
        };
      });
      return { trends };
    });

    api.route(listTrendOffers, async ({ userId, params }) => {
      const { department, currency } = await readShopper(db, userId);
      const { color, type } = garmentOfTrend(params.trend);
      const rows = await db
        .select(offerColumns)
        .from(products)
        .innerJoin(shops, eq(shops.id, products.shopId))
        .where(and(offeredTo(department), eq(products.type, type), eq(productColor, color)))
        .orderBy(desc(products.createdAt), products.id)
        .limit(MOST_OFFERS);
      const offers = rows.map((row) => ({
        ...offerFields(row),
        matchType: 'alternative' as const,
        similarity: 0,
      }));
      return { offers: arrangeOffers(offers, currency) };
    });
  }

  return {
    routes,
    tasks: [announceTask.handle((_, terminal) => announceTrends(db, trendsFor, notifyAll, terminal))],
  };
}
