import type { Plan } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import {
  copied,
  deleted,
  editWithUndo,
  lookOf,
  marked,
  moved,
  selectStylebooksById,
} from '../../store/records';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { LookCollage } from '../looks/LookCollage';
import { useLookName } from '../looks/shownPieces';
import { Calendar, CALENDAR_HEIGHT } from './CalendarSheet';
import { planName } from './planName';

interface Props {
  plan: Plan;
  today: string;
  onClose(): void;
}

export function PlanSheet({ plan, today, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const saved = lookOf(plan, useAppSelector(selectStylebooksById));
  const lookName = useLookName(saved);
  const [placing, setPlacing] = useState<'move' | 'copy'>();

  function closeAnd(act: () => void): void {
    onClose();
    act();
  }
  const save = (edited: Plan, message: string): void =>
    closeAnd(() => dispatch(editWithUndo({ plans: [edited] }, message)));
  const place = (date: string): void =>
    save(
      placing === 'move' ? moved(plan, date, today) : copied(plan, date),
      t('planner.plannedFor', { date: formatDay(date) }),
    );
  const wornLabel = t(plan.worn ? 'planner.notWorn' : 'planner.markWorn');

  // The same sheet, since iOS cannot present one while another is closing.
  if (placing)
    return (
      <Sheet title={t(`planner.${placing}`)} height={CALENDAR_HEIGHT} onClose={onClose}>
        <Calendar chosen={plan.date} onChoose={place} />
      </Sheet>
    );
  return (
    <Sheet title={planName(plan, t)} onClose={onClose}>
      <Text color="muted">{formatDay(plan.date, { dateStyle: 'full' })}</Text>
      <View style={styles.columns}>
        {saved && (
          <Touch
            label={lookName}
            onPress={() =>
              closeAnd(() =>
                navigation.navigate('Stylebook', { id: saved.stylebook.id, lookId: saved.look.id }),
              )
            }
            style={styles.look}
          >
            <LookCollage pieces={saved.look.pieces} />
          </Touch>
        )}
        <View style={styles.actions}>
          <Button
            kind="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => closeAnd(() => navigation.navigate('PlanForm', { id: plan.id }))}
          />
          <Button
            kind="secondary"
            icon="calendar-arrow-right"
            label={t('planner.move')}
            onPress={() => setPlacing('move')}
          />
          <Button
            kind="secondary"
            icon="content-copy"
            label={t('planner.copy')}
            onPress={() => setPlacing('copy')}
          />
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => save(deleted(plan), t('wardrobe.deleted'))}
          />
        </View>
      </View>
      {(plan.worn || (saved && plan.date <= today)) && (
        <Button
          kind={plan.worn ? 'secondary' : 'primary'}
          icon={plan.worn ? 'undo' : 'check'}
          label={wornLabel}
          onPress={() =>
            save(
              marked(store.getState(), plan, !plan.worn),
              t(plan.worn ? 'planner.notWorn' : 'planner.worn'),
            )
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  look: { width: 162, flexShrink: 1 },
  actions: { flexGrow: 1, gap: space.sm },
});
