import { type Gap, type SuggestedDay, wordReason } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useWording } from '../../i18n/useWording';
import { space } from '../../styles/theme';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { LookCollage } from '../looks/LookCollage';
import { pieceNames, useShownPieces } from '../looks/shownPieces';
import { OfferRow } from '../offers/OfferRow';
import { WeatherNote } from './WeatherNote';

interface Props {
  day: SuggestedDay;
  /** What can be done with the day. */
  children?: ReactNode;
}

export function SuggestedDayCard({
  day: { date, look, reasons, missing, weather },
  children,
}: Props): ReactElement {
  const wording = useWording();
  const pieces = useShownPieces(look?.pieces);
  const lacking = missing.map(({ type }) => wording.t(`garments.type.${type}`)).join(' · ');
  const lines = reasons
    .filter(({ key }) => key !== 'reasons.missing')
    .map((reason) => wordReason(reason, wording));
  return (
    <View testID={`suggestion-${date}`} style={styles.card}>
      {look && (
        <View accessible role="img" aria-label={pieceNames(pieces)} style={styles.look}>
          <LookCollage pieces={look.pieces} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" role="heading" aria-level={2}>
          {formatDay(date, { weekday: 'long', day: 'numeric', month: 'short' })}
        </Text>
        {weather && <WeatherNote weather={weather} />}
        {lines.map((line) => (
          <Text key={line} variant="label" color="muted">
            {line}
          </Text>
        ))}
        {lacking ? <Text variant="label">{wording.t('reasons.missing', { type: lacking })}</Text> : null}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

/** Each kind of piece that the wardrobe lacks on any of the days, with one to buy. */
export function MissingPieces({ days }: { days: SuggestedDay[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gaps = new Map<string, Gap>(
    days.flatMap(({ missing }) => missing.map((gap) => [gap.type, gap] as const)),
  );
  return (
    <>
      {[...gaps.values()].map(({ category, type, offer }) => (
        <Notice key={type} icon="hanger" message={t('reasons.missing', { type: t(`garments.type.${type}`) })}>
          {offer && (
            <OfferRow offer={offer} onPress={() => navigation.navigate('ItemDetail', { offer, category })} />
          )}
        </Notice>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  look: { width: '44%', maxWidth: 220 },
  words: { flex: 1, gap: space.xs },
  actions: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', marginEnd: -space.md },
});
