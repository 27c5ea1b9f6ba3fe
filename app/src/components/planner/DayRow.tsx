import type { Weather } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, formatNumber } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectPlansByDate } from '../../store/records';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { PlanCard } from './PlanCard';
import { WeatherNote } from './WeatherNote';

interface Props {
  date: string;
  today: string;
  weather?: Weather;
  onPressPlan(id: string): void;
}

export function DayRow({ date, today, weather, onPressPlan }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useAppSelector(selectPlansByDate).get(date) ?? [];
  const day = formatDay(date, { weekday: 'long', day: 'numeric', month: 'long' });
  const weekday = formatDay(date, { weekday: 'short' });
  const number = formatNumber(Number(date.slice(8)));
  const addPlan = (): void => navigation.navigate('PlanForm', { date });

  return (
    <View testID={`day-${date}`} role="group" aria-label={day} style={styles.row}>
      <View style={styles.date}>
        <Touch label={`${t('planner.addPlan')}: ${weekday} ${number}`} onPress={addPlan} style={styles.date}>
          <Text variant="caption" color="muted" centered numberOfLines={1}>
            {weekday}
          </Text>
          <View style={[styles.number, date === today && styles.today]}>
            <Text variant="strong" color={date === today ? 'onAccent' : 'text'} centered>
              {number}
            </Text>
          </View>
        </Touch>
        {weather && <WeatherNote brief weather={weather} />}
      </View>
      <View style={styles.plans}>
        {plans.map((plan) => (
          <PlanCard key={plan.id} plan={plan} onPress={onPressPlan} />
        ))}
        {plans.length === 0 && (
          <Touch label={`${t('planner.addPlan')}: ${day}`} onPress={addPlan} style={styles.empty}>
            <Icon name="plus" size={20} color="muted" />
            <Text variant="label" color="muted">
              {t('planner.addPlan')}
            </Text>
          </Touch>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  date: { width: 56, alignItems: 'center' },
  number: { minWidth: 32, minHeight: 32, justifyContent: 'center', borderRadius: radius.round },
  today: { backgroundColor: colors.accent },
  plans: { flex: 1, gap: space.xs },
  empty: {
    flexGrow: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
}));
