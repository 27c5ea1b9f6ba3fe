import type { Category, GarmentType, Pattern } from './vocabulary';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

interface Garment {
  category: Category;
  type?: GarmentType | null;
  color?: string | null;
  pattern?: Pattern | null;
}

/** Such as "navy pleated skirt". Languages whose adjectives agree with the noun list the parts instead. */
export function garmentLabel({ category, type, color, pattern }: Garment, t: Translate): string {
  if (!type) return t(`garments.category.${category}`);
  if (!color) return t(`garments.type.${type}`);
  const parts = {
    type: t(`garments.type.${type}`),
    color: t(`garments.color.${color}`, { defaultValue: color }),
  };
  return pattern && pattern !== 'plain'
    ? t('garments.label.patterned', { ...parts, pattern: t(`garments.pattern.${pattern}`) })
    : t('garments.label.plain', parts);
}

export const capitalise = (words: string, language: string): string =>
  words.charAt(0).toLocaleUpperCase(language) + words.slice(1);
