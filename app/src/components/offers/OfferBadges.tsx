import type { Offer } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../i18n/format';
import { space } from '../../styles/theme';
import { Badge } from '../common/Badge';

export interface Marked {
  offer: Offer & { saving?: string };
  lowest?: boolean;
  /** Looks most like the item, which a list in order of price would not show. */
  closest?: boolean;
}

type Mark = Parameters<typeof Badge>[0];

function useOfferBadges({ offer, lowest, closest }: Marked): Mark[] {
  const { t } = useTranslation();
  const saving = offer.saving && formatMoney({ price: offer.saving, currency: offer.currency });
  const marks: (Mark | false | undefined | '')[] = [
    offer.matchType === 'exact'
      ? { label: t('offers.exact'), tone: 'inverse' }
      : closest && { label: t('results.closest'), tone: 'inverse' },
    lowest && { label: t('offers.lowest'), tone: 'accent' },
    saving && { label: t('offers.saving', { amount: saving }), tone: 'soft' },
    offer.sample && { label: t('offers.sample'), tone: 'quiet' },
  ];
  return marks.filter((mark) => !!mark);
}

export function OfferBadges(props: Marked): ReactElement | null {
  const badges = useOfferBadges(props);
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
