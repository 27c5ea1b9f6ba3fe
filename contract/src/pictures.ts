import { z } from 'zod';
import { Id, IdParams } from './primitives';
import { route } from './route';
import { Category, Color, GarmentType, Pattern } from './vocabulary';

/** A garment from a photo, with lasting pictures for a wardrobe item to use. */
export const PicturedGarment = z.object({
  category: Category,
  type: GarmentType,
  color: Color,
  pattern: Pattern,
  cutoutUrl: z.string(),
  cropUrl: z.string(),
  /** Whichever of the two is likely to look better. */
  imageUrl: z.string(),
});
export type PicturedGarment = z.infer<typeof PicturedGarment>;

export const getPicture = route({
  method: 'GET',
  path: '/pictures/:id',
  summary: 'A picture that a wardrobe item or look keeps; its content never changes',
  params: IdParams,
  response: 'picture',
});

export const pictureClothes = route({
  method: 'POST',
  path: '/pictures/from-photo',
  summary: 'Cut out and tag each garment in a photo; the photo itself is not kept',
  upload: z.object({}),
  response: z.object({
    garments: z.array(PicturedGarment),
    /** False when nothing was found, and the one garment is the whole photo. */
    recognised: z.boolean(),
  }),
});

export const pictureScanItem = route({
  method: 'POST',
  path: '/pictures/from-scan',
  summary: "Copy a scan item's pictures, so that they outlive the scan",
  body: z.object({ scanId: Id, itemId: Id }),
  response: PicturedGarment,
});
