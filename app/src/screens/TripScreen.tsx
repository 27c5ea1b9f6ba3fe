import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { LoadingState } from '../components/common/States';
import { PackingList } from '../components/planner/PackingList';
import { MissingPieces, SuggestedDayCard } from '../components/planner/SuggestedDayCard';
import { TripForm } from '../components/planner/TripForm';
import { useSavedTrip } from '../components/planner/useSavedTrip';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/prompts';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { editWithUndo, plansForDays } from '../store/records';

export function TripScreen({ navigation }: ScreenProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [trip, keep] = useSavedTrip();
  if (trip === undefined)
    return (
      <Screen back>
        <LoadingState />
      </Screen>
    );
  if (!trip) return <TripForm onPacked={keep} />;

  const { days, place, city } = trip;

  function save(): void {
    dispatch(editWithUndo(plansForDays(store.getState(), days, city), t('planner.saved')));
    navigation.popTo('Home', { screen: 'Planner', params: { date: days[0]?.date } });
  }

  const discard = (): void => {
    keep(null);
    showToast(t('wardrobe.deleted'), { label: t('common.undo'), onPress: () => keep(trip) });
  };

  return (
    <Screen
      back
      scroll
      title={place ?? city}
      actions={<IconButton icon="trash-can-outline" label={t('common.delete')} onPress={discard} />}
      footer={
        <Button
          label={t('planner.saveToPlanner')}
          disabled={!days.some(({ look, kept }) => look && !kept)}
          onPress={save}
        />
      }
    >
      {!days.some(({ weather }) => weather) && (
        <Notice icon="weather-cloudy" message={t('planner.noForecast')} />
      )}
      <PackingList trip={trip} onChange={keep} />
      <MissingPieces days={days} />
      {days.map((day) => (
        <SuggestedDayCard key={day.date} day={day} />
      ))}
    </Screen>
  );
}
