import { shuffleLook, type SuggestedDay, suggestPlans } from '@outfit/contract';
import { useCallback, useState } from 'react';
import { i18n } from '../../i18n';
import { call } from '../../services/api';
import { showError, showToast } from '../../services/prompts';
import { knownWhereabouts } from '../../services/whereabouts';
import { piecesKey, syncRecords } from '../../store/records';
import { useRequest } from '../../utils/useRequest';
import { randomSeed } from '../looks/useLookDraft';

export interface SuggestedWeek {
  days: SuggestedDay[];
  /** Those that saving would plan. */
  wanted: SuggestedDay[];
  loading: boolean;
  error?: unknown;
  retry(): void;
  shuffleAll(): void;
  shuffleDay(day: SuggestedDay): void;
  toggleDay(date: string): void;
}

const SHUFFLE_TRIES = 4;

/** A look for that day which the week does not hold yet. */
async function anotherLook(day: SuggestedDay, week: SuggestedDay[]): Promise<SuggestedDay | undefined> {
  const taken = new Set(week.map(({ look }) => look && piecesKey(look)));
  const body = {
    ...(await knownWhereabouts()),
    date: day.date,
    occasion: day.occasion,
    pieces: day.look?.pieces ?? [],
  };
  for (let attempt = 0; attempt < SHUFFLE_TRIES; attempt++) {
    const suggestion = await call(shuffleLook, { body: { ...body, seed: randomSeed() } });
    if (suggestion.look && !taken.has(piecesKey(suggestion.look))) return { ...day, ...suggestion };
  }
  return undefined;
}

export function useSuggestedWeek(from: string): SuggestedWeek {
  const [seed, setSeed] = useState(0);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [replacements, setReplacements] = useState<Record<string, SuggestedDay>>({});
  const { data, error, loading, reload } = useRequest(
    useCallback(
      async (signal: AbortSignal) => {
        const [whereabouts] = await Promise.all([knownWhereabouts(), syncRecords()]);
        return call(suggestPlans, { body: { ...whereabouts, from, days: 7, seed } }, { signal });
      },
      [from, seed],
    ),
  );
  const days = data?.days.map((day) => replacements[`${seed} ${day.date}`] ?? day) ?? [];

  const shuffleDay = (day: SuggestedDay): void =>
    void anotherLook(day, days).then((other) => {
      if (other) setReplacements((known) => ({ ...known, [`${seed} ${day.date}`]: other }));
      else showToast(i18n.t('looks.noOther'));
    }, showError);

  return {
    ...{ days, loading, error, shuffleDay, retry: reload },
    wanted: days.filter(({ look, kept, date }) => look && !kept && !skipped.includes(date)),
    shuffleAll: () => setSeed(seed + 1),
    toggleDay: (date) =>
      setSkipped(skipped.includes(date) ? skipped.filter((other) => other !== date) : [...skipped, date]),
  };
}
