import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectStylebooksById } from '../../store/records';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { LookCollage } from '../looks/LookCollage';
import { WeatherNote } from '../planner/WeatherNote';

const LOOKS_SHOWN = 3;

/** Shows nothing once the stylebook is deleted. */
export function StylebookCard({ id }: { id: string }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const stylebook = useAppSelector((state) => selectStylebooksById(state).get(id));
  if (!stylebook) return null;
  const { title, date, weather, looks } = stylebook;
  const alone = looks.length === 1;
  return (
    <Touch
      testID="stylebook-card"
      label={null}
      onPress={() => navigation.navigate('Stylebook', { id })}
      style={[styles.card, alone && styles.line]}
    >
      <View style={styles.line}>
        {looks.slice(0, LOOKS_SHOWN).map((look) => (
          <LookCollage key={look.id} pieces={look.pieces} style={alone ? styles.onlyLook : styles.look} />
        ))}
      </View>
      <View style={[styles.line, alone && styles.look]}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {date ? (
            <Text variant="label" color="muted">
              {formatDay(date)}
            </Text>
          ) : null}
          {weather && <WeatherNote weather={weather} />}
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  look: { flex: 1 },
  onlyLook: { width: 128 },
  words: { flex: 1, gap: 2 },
}));
