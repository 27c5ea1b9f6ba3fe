import { z } from 'zod';
import { SkinTone, Undertone } from './accounts';
import { route } from './route';
import { type Color, StyleTag } from './vocabulary';

export const RetakeReason = z.enum(['no_face', 'too_dark', 'too_bright', 'tinted']);
export type RetakeReason = z.infer<typeof RetakeReason>;

export const SkinReading = z.union([
  z.object({ skinTone: SkinTone, undertone: Undertone }),
  z.object({ retake: RetakeReason }),
]);
export type SkinReading = z.infer<typeof SkinReading>;

export const analyseSelfie = route({
  method: 'POST',
  path: '/analysis/skin',
  summary: 'Skin tone and undertone from a selfie, which is never stored',
  upload: z.object({}),
  response: SkinReading,
});

export const suggestStyleTags = route({
  method: 'GET',
  path: '/analysis/style',
  summary: 'The style tags that stand out in the wardrobe and recent scans',
  response: z.object({ styleTags: z.array(StyleTag) }),
});

const BY_UNDERTONE: Record<Undertone, Color[]> = {
  warm: ['cream', 'camel', 'olive', 'orange', 'yellow', 'brown'],
  cool: ['white', 'navy', 'blue', 'purple', 'pink', 'grey'],
  neutral: ['teal', 'navy', 'cream', 'green', 'pink', 'burgundy'],
};

/** Colours that stand apart from the skin rather than blend into it. */
const BY_DEPTH: Record<SkinTone, { add: Color[]; drop: Color[] }> = {
  fair: { add: ['navy', 'burgundy', 'green'], drop: ['cream', 'white', 'yellow'] },
  light: { add: ['teal', 'burgundy', 'light_blue'], drop: ['cream', 'yellow'] },
  medium: { add: ['teal', 'red', 'white'], drop: ['camel'] },
  tan: { add: ['white', 'teal', 'red'], drop: ['camel', 'brown'] },
  brown: { add: ['white', 'yellow', 'blue'], drop: ['brown', 'camel'] },
  deep: { add: ['white', 'yellow', 'red'], drop: ['brown', 'navy'] },
};

/** The colours to favour near the face; none when nothing is known. */
export function paletteFor(skinTone?: SkinTone | null, undertone?: Undertone | null): Color[] {
  const { add, drop } = skinTone ? BY_DEPTH[skinTone] : { add: [], drop: [] as Color[] };
  const suited = undertone ? BY_UNDERTONE[undertone].filter((color) => !drop.includes(color)) : [];
  return [...new Set([...suited, ...add])];
}
