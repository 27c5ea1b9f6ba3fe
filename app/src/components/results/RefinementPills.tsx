import type { Refinement } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../i18n/format';
import { Pill, PillGroup } from '../common/Pill';

interface Props {
  refinement: Refinement;
  onChange(refinement: Refinement): void;
  onRefine(): void;
}

/** "Cheaper", the way to the form, and a pill for each filter that is on, which turns it off. */
export function RefinementPills({ refinement, onChange, onRefine }: Props): ReactElement {
  const { t } = useTranslation();
  const { cheaper = false, words, budget, department, shopId } = refinement;
  const filters = {
    words,
    budget: budget && t('offers.upTo', { price: formatMoney(budget) }),
    department: department && t(`garments.department.${department}`),
    shopId: shopId && t('offers.shop'),
  };
  return (
    <PillGroup>
      <Pill
        multiple
        icon="tag-outline"
        label={t('offers.cheaper')}
        selected={cheaper}
        onPress={() => onChange({ ...refinement, cheaper: !cheaper })}
      />
      <Pill icon="tune-variant" label={t('offers.refine')} onPress={onRefine} />
      {Object.entries(filters).map(([name, label]) =>
        label ? (
          <Pill
            key={name}
            multiple
            selected
            label={label}
            onPress={() => onChange({ ...refinement, [name]: undefined })}
          />
        ) : null,
      )}
    </PillGroup>
  );
}
