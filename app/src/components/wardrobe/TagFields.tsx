import {
  capitalise,
  CATEGORIES,
  type Color,
  COLOR_SWATCHES,
  COLORS,
  type GarmentType,
  TYPES_BY_CATEGORY,
  type WardrobeItem,
} from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../common/Choices';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Button } from '../common/Button';

export type Tags = Pick<WardrobeItem, 'category' | 'type' | 'color'>;

interface Props {
  tags: Tags;
  onChange(tags: Tags): void;
}

export function TagChoices({ tags, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { category, type, color } = tags;
  const named = (key: string): string => capitalise(t(key), i18n.language);
  return (
    <>
      <Choices
        label={t('wardrobe.category')}
        options={CATEGORIES}
        value={category}
        nameOf={(each) => t(`garments.category.${each}`)}
        onChange={(each) => each !== category && onChange({ category: each, type: null, color })}
      />
      <Choices<GarmentType>
        label={t('wardrobe.type')}
        options={TYPES_BY_CATEGORY[category]}
        value={type}
        nameOf={(each) => named(`garments.type.${each}`)}
        onChange={(each) => onChange({ category, type: each, color })}
      />
      <Choices
        label={t('wardrobe.color')}
        options={COLORS}
        value={color as Color}
        nameOf={(each) => named(`garments.color.${each}`)}
        swatchOf={(each) => COLOR_SWATCHES[each]}
        onChange={(each) => onChange({ category, type, color: each })}
      />
    </>
  );
}

/** Rows that show the tags, and open their choices in a sheet. */
export function TagFields({ tags, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const kind = [
    t(`garments.category.${tags.category}`),
    tags.type && capitalise(t(`garments.type.${tags.type}`), i18n.language),
  ];
  const color = capitalise(t(`garments.color.${tags.color}`, { defaultValue: tags.color }), i18n.language);
  return (
    <>
      <Row
        icon="hanger"
        title={t('wardrobe.category')}
        detail={[...new Set(kind)].filter(Boolean).join(' · ')}
        onPress={() => setOpen(true)}
      />
      <Row
        icon="palette-outline"
        title={t('wardrobe.color')}
        detail={tags.color && color}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('common.edit')}
          height={0.85}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <TagChoices tags={tags} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
