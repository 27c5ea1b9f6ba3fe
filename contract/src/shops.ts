import { z } from 'zod';
import { Offer } from './offers';
import { Instant, Price, text } from './primitives';
import { route } from './route';

export * from './store-searches';

const ProductParams = z.object({ id: text(100) });

export const listShops = route({
  method: 'GET',
  path: '/shops',
  summary: 'The shops whose products are offered',
  response: z.object({ shops: z.array(z.object({ id: z.string(), name: z.string(), sample: z.boolean() })) }),
});

export const Listing = Offer.extend({
  sizes: z.array(z.string()),
  /** Each change of price, oldest first. */
  history: z.array(z.object({ at: Instant, price: Price })),
});
export type Listing = z.infer<typeof Listing>;

export const compareProduct = route({
  method: 'GET',
  path: '/products/:id',
  summary: 'One product at every shop that has it in stock',
  params: ProductParams,
  response: z.object({ listings: z.array(Listing) }),
});

export const getProductPicture = route({
  method: 'GET',
  path: '/product-pictures/:id',
  summary: "A shop's picture of a product, named by its content",
  public: true,
  params: z.object({ id: z.string().regex(/^[0-9a-f]{32}$/) }),
  response: 'picture',
});
