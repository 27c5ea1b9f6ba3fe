import {
  CATEGORIES,
  TYPES_BY_CATEGORY,
  type Category,
  type DetectedItem,
  type GarmentType,
} from '@outfit/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { garmentName } from '../../store/records';
import { Button } from '../common/Button';
import { Choices } from '../common/Choices';
import { Sheet } from '../common/Sheet';

interface Label {
  category: Category;
  type?: GarmentType;
}

interface Props {
  item: DetectedItem;
  onSave(label: Label): void;
  onClose(): void;
}

export function RelabelSheet({ item, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [label, setLabel] = useState<Label>({ category: item.category, type: item.type ?? undefined });
  const { category, type } = label;
  return (
    <Sheet
      title={t('results.relabel')}
      height={0.7}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => onSave(label)} />}
    >
      <Choices
        label={t('wardrobe.category')}
        options={CATEGORIES}
        value={category}
        nameOf={(each) => garmentName({ category: each })}
        onChange={(each) => setLabel({ category: each })}
      />
      <Choices<GarmentType>
        label={t('wardrobe.type')}
        options={TYPES_BY_CATEGORY[category]}
        value={type}
        nameOf={(each) => garmentName({ category, type: each })}
        onChange={(each) => setLabel({ category, type: each })}
      />
    </Sheet>
  );
}
