import { storeSearches } from '@outfit/contract';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../services/openOffer';
import { Pill, PillGroup } from '../common/Pill';
import { Section } from '../common/Section';

export function StoreSearches({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('offers.elsewhere')}>
      <PillGroup>
        {storeSearches(description, getLocales()[0].regionCode).map(({ store, url }) => (
          <Pill key={store} icon="open-in-new" label={store} onPress={() => openLink(url)} />
        ))}
      </PillGroup>
    </Section>
  );
}
