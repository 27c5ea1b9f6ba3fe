import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, formatNumber } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { lookOf, selectPlansByDate, selectStylebooksById } from '../../store/records';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { LookCollage } from '../looks/LookCollage';
import { planName } from './planName';
import { firstWeekday } from './firstWeekday';
import { monthOf, weeksOfMonth } from './weeks';

interface Props {
  /** Any date in the month. */
  month: string;
  today: string;
  chosen: string;
  onChoose(date: string): void;
}

function DayCell({ date, today, chosen, onChoose }: Omit<Props, 'month'> & { date: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const plans = useAppSelector(selectPlansByDate).get(date) ?? [];
  const stylebooks = useAppSelector(selectStylebooksById);
  const look = plans.map((plan) => lookOf(plan, stylebooks)?.look).find(Boolean);
  const label = [
    formatDay(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    ...plans.map((plan) => planName(plan, t)),
  ].join(', ');
  return (
    <Touch
      testID={`cell-${date}`}
      label={label}
      role="radio"
      aria-checked={date === chosen}
      onPress={() => onChoose(date)}
      style={[styles.cell, styles.day, look && styles.dressed, date === chosen && styles.chosen]}
    >
      <View style={[styles.number, date === today && styles.today]}>
        <Text variant="caption" color={look || date === today ? 'onAccent' : 'text'} centered>
          {formatNumber(Number(date.slice(8)))}
        </Text>
      </View>
      {look && <LookCollage pieces={look.pieces} style={styles.look} />}
      {plans.length > (look ? 1 : 0) && <View style={styles.more} />}
    </Touch>
  );
}

export function MonthGrid({ month, ...choice }: Props): ReactElement {
  const styles = useStyles();
  const weeks = weeksOfMonth(month, firstWeekday());
  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="muted" centered style={styles.cell}>
            {formatDay(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            monthOf(date) === monthOf(month) ? (
              <DayCell key={date} date={date} {...choice} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  month: { gap: 2, marginBottom: space.sm },
  week: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderWidth: 2, borderColor: 'transparent' },
  day: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.tile,
  },
  dressed: { backgroundColor: colors.backdrop },
  chosen: { borderColor: colors.text },
  number: { minWidth: 22, padding: 2, borderRadius: radius.round },
  today: { backgroundColor: colors.accent },
  look: { width: '100%', maxWidth: 72, borderRadius: radius.small },
  more: {
    position: 'absolute',
    bottom: 4,
    end: 4,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
