import { addDays } from '@outfit/contract';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../components/common/AddButton';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Pill } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { DayList } from '../components/planner/DayList';
import { exportCalendar } from '../components/planner/exportCalendar';
import { MonthGrid } from '../components/planner/MonthGrid';
import { PeriodBar } from '../components/planner/PeriodBar';
import { PlanSheet } from '../components/planner/PlanSheet';
import { firstWeekday } from '../components/planner/firstWeekday';
import { useToday } from '../components/planner/useToday';
import { useForecast } from '../components/planner/useForecast';
import { addMonths, monthOf, weekOf } from '../components/planner/weeks';
import { formatDay } from '../i18n/format';
import type { TabParams } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPlans } from '../store/records';
import { useSyncOnFocus } from '../store/records/useSyncOnFocus';
import { space } from '../styles/theme';

const unbrokenDay = (date: string): string =>
  formatDay(date, { day: 'numeric', month: 'short' }).replaceAll(' ', '\u00a0');

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tab = useNavigation<BottomTabNavigationProp<TabParams, 'Planner'>>();
  const today = useToday();
  const forecast = useForecast();
  const plans = useAppSelector(selectPlans);
  const date = useRoute<RouteProp<TabParams, 'Planner'>>().params?.date ?? today;
  const [weekly, setWeekly] = useState(true);
  const [tapped, setTapped] = useState<string>();
  const [openPlanId, setOpenPlanId] = useState<string>();
  useSyncOnFocus();

  const week = weekOf(date, firstWeekday());
  const [first = date, last = date] = [week[0], week[6]];
  const showsToday = weekly ? week.includes(today) : monthOf(date) === monthOf(today);
  const openPlan = plans.find(({ id }) => id === openPlanId);
  const show = (shown: string | undefined): void => tab.setParams({ date: shown });

  function tap(day: string): void {
    setTapped(day);
    show(day);
  }

  function step(direction: number): void {
    if (!weekly) return show(addMonths(date, direction));
    const start = addDays(first, 7 * direction);
    show(weekOf(start, firstWeekday()).includes(today) ? undefined : start);
  }

  return (
    <Screen
      title={t('tabs.planner')}
      actions={
        <>
          <Pill
            icon={weekly ? 'calendar-month-outline' : 'view-agenda-outline'}
            label={t(weekly ? 'planner.month' : 'planner.week')}
            onPress={() => setWeekly(!weekly)}
          />
          <IconButton
            icon="calendar-export"
            label={t('planner.export')}
            disabled={plans.length === 0}
            onPress={() => dispatch(exportCalendar())}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <PeriodBar
          title={
            weekly
              ? `${unbrokenDay(first)} – ${unbrokenDay(last)}`
              : formatDay(date, { month: 'long', year: 'numeric' })
          }
          onStep={step}
        >
          {!showsToday && <Pill label={t('common.today')} onPress={() => show(undefined)} />}
        </PeriodBar>
      </View>
      <DayList
        key={weekly ? date : 'month'}
        days={weekly ? week : [date]}
        startAt={weekly ? date : tapped}
        {...{ today, forecast }}
        onPressPlan={setOpenPlanId}
      >
        {!weekly && <MonthGrid month={date} today={today} chosen={date} onChoose={tap} />}
      </DayList>
      <View style={styles.foot}>
        <Button
          icon="creation"
          label={t('planner.fillWeek')}
          onPress={() => navigation.navigate('FillWeek', { from: first > today ? first : today })}
        />
      </View>
      <AddButton
        label={t('common.add')}
        choices={[
          {
            icon: 'calendar-plus',
            label: t('planner.addPlan'),
            onPress: () => navigation.navigate('PlanForm', { date }),
          },
          {
            icon: 'view-dashboard-outline',
            label: t('looks.new'),
            onPress: () => navigation.navigate('LookEditor', { date }),
          },
          {
            icon: 'bag-suitcase-outline',
            label: t('planner.trip'),
            onPress: () => navigation.navigate('Trip'),
          },
        ]}
      />
      {openPlan && <PlanSheet plan={openPlan} today={today} onClose={() => setOpenPlanId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.edge },
  // Beside the add button, and level with it.
  foot: {
    minHeight: ADD_BUTTON_CLEARANCE - space.md,
    justifyContent: 'center',
    paddingBottom: space.md,
    paddingStart: space.edge,
    paddingEnd: ADD_BUTTON_CLEARANCE - space.xs,
  },
});
