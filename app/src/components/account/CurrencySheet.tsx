import countryToCurrency from 'country-to-currency';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../i18n/format';
import { ChoiceSheet, type Choosing } from './ChoiceSheet';

const CURRENCIES: string[] = [...new Set(Object.values(countryToCurrency))].sort();

/** Phones have no `Intl.DisplayNames`, so the name is taken from an amount. */
const nameOf = (currency: string): string =>
  formatNumber(1, { style: 'currency', currency, currencyDisplay: 'name', minimumFractionDigits: 0 })
    .replace(formatNumber(1), '')
    .trim();

export function CurrencySheet(
  props: Omit<Choosing<string | null>, 'onPick'> & { onPick(currency: string): void },
): ReactElement {
  const { t } = useTranslation();
  const choices = useMemo(
    () => CURRENCIES.map((code) => ({ value: code, title: code, detail: nameOf(code) })),
    [],
  );
  return (
    <ChoiceSheet
      {...props}
      selected={props.selected ?? ''}
      title={t('settings.currency')}
      choices={choices}
    />
  );
}
