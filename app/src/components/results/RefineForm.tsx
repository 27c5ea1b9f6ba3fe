import { listShops, Refinement } from '@outfit/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../services/api';
import { useRequest } from '../../utils/useRequest';
import { Button } from '../common/Button';
import { Choices } from '../common/Choices';
import { Field } from '../common/Field';
import { readPrice } from '../wardrobe/itemFormValues';

interface Props {
  refinement: Refinement;
  /** Of the budget; without offers or a setting there may be none. */
  currency: string | null;
  onSearch(refinement: Refinement): void;
}

const ALL = 'all';
const DEPARTMENTS = [ALL, 'women', 'men'] as const;

const loadShops = async (signal: AbortSignal): Promise<{ id: string; name: string }[]> =>
  (await call(listShops, {}, { signal })).shops;

export function RefineForm({ refinement, currency, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const shops = useRequest(loadShops).data ?? [];
  const [words, setWords] = useState(refinement.words ?? '');
  const [budget, setBudget] = useState(refinement.budget?.price ?? '');
  const [budgetInvalid, setBudgetInvalid] = useState(false);
  const [{ department, shopId }, setFilters] = useState(refinement);

  function search(): void {
    const price = readPrice(budget);
    if (budget.trim() && !price) return setBudgetInvalid(true);
    onSearch({
      ...{ cheaper: refinement.cheaper, department, shopId },
      words: words.trim() || undefined,
      budget: price && currency ? { price, currency } : undefined,
    });
  }

  return (
    <>
      <Field
        label={t('offers.words')}
        placeholder={t('offers.wordsExample')}
        maxLength={Refinement.shape.words.unwrap().maxLength ?? undefined}
        returnKeyType="search"
        value={words}
        onChangeText={setWords}
        onSubmitEditing={search}
      />
      {currency && (
        <Field
          label={t('offers.budget', { currency })}
          inputMode="decimal"
          value={budget}
          error={budgetInvalid ? t('offers.budgetInvalid') : undefined}
          onChangeText={(typed) => {
            setBudget(typed);
            setBudgetInvalid(false);
          }}
          onSubmitEditing={search}
        />
      )}
      <Choices
        label={t('offers.department')}
        options={DEPARTMENTS}
        value={DEPARTMENTS.find((each) => each === department) ?? ALL}
        nameOf={(each) => t(each === ALL ? 'common.all' : `garments.department.${each}`)}
        onChange={(each) => setFilters({ shopId, department: each === ALL ? undefined : each })}
      />
      {shops.length > 1 && (
        <Choices
          label={t('offers.shop')}
          options={[ALL, ...shops.map(({ id }) => id)]}
          value={shopId ?? ALL}
          nameOf={(id) => shops.find((shop) => shop.id === id)?.name ?? t('common.all')}
          onChange={(id) => setFilters({ department, shopId: id === ALL ? undefined : id })}
        />
      )}
      <Button icon="magnify" label={t('common.search')} onPress={search} />
    </>
  );
}
