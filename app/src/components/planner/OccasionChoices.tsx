import { Occasion } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../common/Choices';

interface Props {
  options?: Occasion[];
  value: Occasion | null | undefined;
  onChange(occasion: Occasion): void;
}

export function OccasionChoices({ options = Occasion.options, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('planner.occasion')}
      options={options}
      value={value}
      nameOf={(each) => t(`garments.occasion.${each}`)}
      onChange={onChange}
    />
  );
}
