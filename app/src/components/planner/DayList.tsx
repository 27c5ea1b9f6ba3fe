import type { Weather } from '@outfit/contract';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { DayRow } from './DayRow';

interface Props {
  days: string[];
  /** The day to bring into view, where not all fit. */
  startAt?: string;
  today: string;
  forecast: Map<string, Weather>;
  onPressPlan(id: string): void;
  /** Shown above the days. */
  children?: ReactNode;
}

export function DayList({ days, startAt, today, forecast, onPressPlan, children }: Props): ReactElement {
  const list = useRef<ScrollView>(null);
  const broughtIntoView = useRef<string>(undefined);

  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (broughtIntoView.current === startAt || layout.height === 0) return;
    broughtIntoView.current = startAt;
    list.current?.scrollTo({ y: layout.y, animated: false });
  }

  return (
    <ScrollView ref={list} contentContainerStyle={styles.days}>
      {children}
      {days.map((day) => (
        <View key={day} onLayout={day === startAt ? bringIntoView : undefined}>
          <DayRow date={day} today={today} weather={forecast.get(day)} onPressPlan={onPressPlan} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ days: { gap: 6, paddingHorizontal: space.edge } });
