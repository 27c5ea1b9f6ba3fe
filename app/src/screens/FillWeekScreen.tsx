import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Pill } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { EmptyState, ErrorState, LoadingState } from '../components/common/States';
import { firstWeekday } from '../components/planner/firstWeekday';
import { MissingPieces, SuggestedDayCard } from '../components/planner/SuggestedDayCard';
import { useSuggestedWeek } from '../components/planner/useSuggestedWeek';
import { firstInFullestWeek } from '../components/planner/weeks';
import { useAddClothes } from '../components/wardrobe/useAddClothes';
import { formatDay } from '../i18n/format';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { editWithUndo, plansForDays, selectWardrobe } from '../store/records';

function SuggestedWeek({
  navigation,
  route: {
    params: { from },
  },
}: ScreenProps<'FillWeek'>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { days, wanted, error, loading, retry, shuffleAll, shuffleDay, toggleDay } = useSuggestedWeek(from);

  function save(): void {
    dispatch(editWithUndo(plansForDays(store.getState(), wanted), t('planner.saved')));
    const date = firstInFullestWeek(
      wanted.map((day) => day.date),
      firstWeekday(),
    );
    navigation.popTo('Home', { screen: 'Planner', params: { date } });
  }

  return (
    <Screen
      back
      scroll
      title={t('planner.fillWeek')}
      actions={
        <IconButton
          icon="shuffle-variant"
          label={t('looks.shuffle')}
          disabled={loading}
          onPress={shuffleAll}
        />
      }
      footer={<Button label={t('planner.saveToPlanner')} disabled={wanted.length === 0} onPress={save} />}
    >
      {loading && <LoadingState />}
      {error !== undefined && <ErrorState error={error} onRetry={retry} />}
      {days.map((day) => (
        <SuggestedDayCard key={day.date} day={day}>
          {day.look && !day.kept && (
            <>
              <Pill
                multiple
                label={t('planner.keep')}
                selected={wanted.includes(day)}
                onPress={() => toggleDay(day.date)}
              />
              <IconButton
                icon="shuffle-variant"
                color="muted"
                label={`${t('looks.shuffle')}: ${formatDay(day.date)}`}
                onPress={() => shuffleDay(day)}
              />
            </>
          )}
        </SuggestedDayCard>
      ))}
      <MissingPieces days={days} />
    </Screen>
  );
}

export function FillWeekScreen(props: ScreenProps<'FillWeek'>): ReactElement {
  const { t } = useTranslation();
  const addClothes = useAddClothes();
  const ownsClothes = useAppSelector(selectWardrobe).some(({ status }) => status === 'owned');
  if (ownsClothes) return <SuggestedWeek {...props} />;
  return (
    <Screen back title={t('planner.fillWeek')}>
      <EmptyState icon="hanger" title={t('wardrobe.addClothes')} message={t('wardrobe.emptyHint')}>
        <Button label={t('wardrobe.choosePhotos')} onPress={() => addClothes('library')} />
      </EmptyState>
    </Screen>
  );
}
