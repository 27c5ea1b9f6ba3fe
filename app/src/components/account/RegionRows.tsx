import { LANGUAGE_NAMES, LANGUAGES, type Profile } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage } from '../../i18n';
import { deviceCurrency, deviceUnits } from '../../store/accountSlice';
import { Row } from '../common/Row';
import { ChoiceSheet } from './ChoiceSheet';
import { CurrencySheet } from './CurrencySheet';

type Region = Pick<Profile, 'language' | 'currency' | 'units'>;

interface Props {
  region: Region;
  onChange(changes: Region): void;
}

const UNITS = ['metric', 'imperial'] as const;

export function RegionRows({ region, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof Region>();
  const close = (): void => setOpen(undefined);
  const currency = region.currency ?? deviceCurrency();
  const units = region.units ?? deviceUnits();

  return (
    <>
      <Row
        icon="translate"
        title={t('settings.language')}
        detail={LANGUAGE_NAMES[region.language ?? deviceLanguage()]}
        onPress={() => setOpen('language')}
      />
      <Row
        icon="cash-multiple"
        title={t('settings.currency')}
        detail={currency ?? t('common.all')}
        onPress={() => setOpen('currency')}
      />
      <Row
        icon="ruler"
        title={t('settings.units.title')}
        detail={t(`settings.units.${units}`)}
        onPress={() => setOpen('units')}
      />
      {open === 'language' && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={[
            { value: null, title: t('settings.automatic'), detail: LANGUAGE_NAMES[deviceLanguage()] },
            ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
          ]}
          selected={region.language ?? null}
          onPick={(language) => onChange({ language })}
          onClose={close}
        />
      )}
      {open === 'currency' && (
        <CurrencySheet
          selected={currency}
          onPick={(picked) => onChange({ currency: picked })}
          onClose={close}
        />
      )}
      {open === 'units' && (
        <ChoiceSheet
          title={t('settings.units.title')}
          choices={UNITS.map((value) => ({ value, title: t(`settings.units.${value}`) }))}
          selected={units}
          onPick={(picked) => onChange({ units: picked })}
          onClose={close}
        />
      )}
    </>
  );
}
