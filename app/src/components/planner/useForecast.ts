import { type DayForecast, getForecast } from '@outfit/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { call } from '../../services/api';
import { knownWhereabouts } from '../../services/whereabouts';

/** By date. The planner works without it, so a failure only leaves the last forecast in place. */
export function useForecast(): Map<string, DayForecast> {
  const [days, setDays] = useState(new Map<string, DayForecast>());
  useFocusEffect(
    useCallback(() => {
      const leaving = new AbortController();
      knownWhereabouts()
        .then((query) => call(getForecast, { query }, { signal: leaving.signal }))
        .then(
          (forecast) => setDays(new Map(forecast.days.map((day) => [day.date, day]))),
          () => undefined,
        );
      return () => leaving.abort();
    }, []),
  );
  return days;
}
