import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { radius, space, themedStyles } from '../../styles/theme';
import { Section } from '../common/Section';
import { SelectionMark } from '../common/Selection';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { useShownPieces } from '../looks/shownPieces';
import { GarmentPicture } from '../wardrobe/GarmentPicture';
import type { Trip } from './useSavedTrip';

interface Props {
  trip: Trip;
  onChange(trip: Trip): void;
}

export function PackingList({ trip, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const pieces = useShownPieces(trip.pieces).map((shown) => {
    const index = trip.pieces.indexOf(shown.piece);
    return { shown, index, packed: trip.packed.includes(index) };
  });
  const counts = {
    done: formatNumber(pieces.filter(({ packed }) => packed).length),
    total: formatNumber(pieces.length),
  };
  return (
    <Section title={t('planner.packed', counts)}>
      <View style={styles.grid}>
        {pieces.map(({ shown, index, packed }) => (
          <Touch
            key={index}
            role="checkbox"
            label={shown.name}
            aria-checked={packed}
            style={styles.piece}
            onPress={() =>
              onChange({
                ...trip,
                packed: packed ? trip.packed.filter((other) => other !== index) : [...trip.packed, index],
              })
            }
          >
            <View style={styles.tile}>
              <GarmentPicture garment={shown} />
              <SelectionMark selected={packed} />
            </View>
            <Text variant="caption" numberOfLines={1}>
              {shown.name}
            </Text>
          </Touch>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  piece: { width: '33.33%', gap: space.xs, padding: space.md / 2 },
  tile: { aspectRatio: 1, padding: space.sm, borderRadius: radius.tile, backgroundColor: colors.backdrop },
}));
