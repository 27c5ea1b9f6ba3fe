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
import { garmentName } from '../../store/records';
import { Button } from '../common/Button';
import { Choices } from '../common/Choices';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

export type Tags = Pick<WardrobeItem, 'category' | 'type' | 'color'>;

interface Props {
  tags: Tags;
  onChange(tags: Tags): void;
}

/** A name that the user has not touched follows the tags. */
export const nameAfter = (item: Tags & Pick<WardrobeItem, 'name' | 'pattern'>, tags: Tags): string =>
  item.name === garmentName(item) ? garmentName({ ...item, ...tags }) : item.name;

export function KindChoices({ tags: { category, type, color }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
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
        nameOf={(each) => garmentName({ category, type: each })}
        onChange={(each) => onChange({ category, type: each, color })}
      />
    </>
  );
}

export function ColorChoices({ tags: { category, type, color }, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Choices
      label={t('wardrobe.color')}
      options={COLORS}
      value={color as Color}
      nameOf={(each) => capitalise(t(`garments.color.${each}`), i18n.language)}
      swatchOf={(each) => COLOR_SWATCHES[each]}
      onChange={(each) => onChange({ category, type, color: each })}
    />
  );
}

/** Rows that show the tags, and open their choices in a sheet. */
export function TagFields({ tags, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState<'kind' | 'color'>();
  const close = (): void => setOpen(undefined);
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
        onPress={() => setOpen('kind')}
      />
      <Row
        icon="palette-outline"
        title={t('wardrobe.color')}
        detail={tags.color && color}
        onPress={() => setOpen('color')}
      />
      {open && (
        <Sheet
          title={t('common.edit')}
          height={open === 'kind' ? 0.7 : undefined}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {open === 'kind' ? (
            <KindChoices tags={tags} onChange={onChange} />
          ) : (
            <ColorChoices tags={tags} onChange={onChange} />
          )}
        </Sheet>
      )}
    </>
  );
}
