import { isWearable, localDate, LOOK_PIECES, Occasion } from '@outfit/contract';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Field } from '../components/common/Field';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { Text } from '../components/common/Text';
import { LookCanvas } from '../components/looks/LookCanvas';
import { pieceKey, tidied } from '../components/looks/lookDraft';
import { PiecePicker, SwapPicker } from '../components/looks/PiecePicker';
import { PieceTools, Tool } from '../components/looks/PieceTools';
import { useLookDraft } from '../components/looks/useLookDraft';
import { OccasionChoices } from '../components/planner/OccasionChoices';
import type { ScreenProps } from '../navigation/types';
import { confirm, showToast } from '../services/prompts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  editRecords,
  lookOf,
  selectStylebooksById,
  stylebookOfLook,
  stylebookWithLook,
} from '../store/records';
import { space } from '../styles/theme';
import { useLeaveGuard } from '../utils/useLeaveGuard';

export function LookEditorScreen({ navigation, route: { params } }: ScreenProps<'LookEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saved = lookOf(params, useAppSelector(selectStylebooksById));
  const savedName = saved?.stylebook.looks.length === 1 ? saved.stylebook.title : saved?.look.name;
  const [details, setDetails] = useState<{ name?: string; occasion?: Occasion }>({});
  const name = details.name ?? savedName ?? '';
  const occasion =
    details.occasion ?? Occasion.catch('everyday').parse(params.occasion ?? saved?.stylebook.occasion);
  const context = { occasion, date: params.date ?? localDate() };
  const draft = useLookDraft(
    saved?.look.pieces ?? params.pieces?.map((piece) => ({ ...piece, locked: params.lock })) ?? [],
    context,
  );
  const [selectedKey, setSelectedKey] = useState<string>();
  const [sheet, setSheet] = useState<'add' | 'swap' | 'details'>();
  const allowLeaving = useLeaveGuard(draft.edited || Object.keys(details).length > 0);
  const pieces = draft.shown.map(({ piece }) => piece);
  const selected = draft.shown.find(({ piece }) => pieceKey(piece) === selectedKey);
  const closeSheet = (): void => setSheet(undefined);

  // A look that is to be built around a piece starts with a suggestion, not with that piece alone.
  const suggest = useEffectEvent(() => params.lock && pieces.length === 1 && draft.shuffle());
  useEffect(() => void suggest(), []);

  async function save(asCopy: boolean): Promise<void> {
    if (pieces.length < LOOK_PIECES.min) return showToast(t('looks.pieceCount', LOOK_PIECES));
    if (
      !isWearable(draft.shown) &&
      !(await confirm({
        title: t('looks.incomplete'),
        message: t('looks.wearableHint'),
        confirmLabel: t('common.save'),
      }))
    )
      return;
    const look = { name: name.trim(), pieces };
    const edited = asCopy ? undefined : saved;
    const stylebook = edited
      ? stylebookWithLook(edited, look, details.occasion)
      : stylebookOfLook(look, occasion);
    dispatch(editRecords({ stylebooks: [stylebook] }));
    allowLeaving();
    if (params.forPlan)
      navigation.popTo(
        'PlanForm',
        { stylebookId: stylebook.id, lookId: (edited?.look ?? stylebook.looks[0])?.id },
        { merge: true },
      );
    else if (edited) navigation.goBack();
    else navigation.replace('Stylebook', { id: stylebook.id });
  }

  return (
    <Screen
      back
      title={name || t(saved ? 'looks.look' : 'looks.new')}
      actions={
        <>
          <IconButton icon="undo" label={t('common.undo')} disabled={!draft.edited} onPress={draft.undo} />
          {saved && (
            <IconButton icon="content-duplicate" label={t('looks.duplicate')} onPress={() => save(true)} />
          )}
        </>
      }
      footer={
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            icon="shuffle-variant"
            label={t('looks.shuffle')}
            busy={draft.shuffling}
            onPress={draft.shuffle}
            style={styles.button}
          />
          <Button label={t('common.save')} onPress={() => save(false)} style={styles.button} />
        </View>
      }
    >
      <LookCanvas draft={draft} selectedKey={selectedKey} onSelect={setSelectedKey} />
      <View role="toolbar" style={styles.tools}>
        {selected ? (
          <PieceTools draft={draft} selected={selected} onSwap={() => setSheet('swap')} />
        ) : (
          pieces.length > 0 && (
            <Text variant="label" color="muted" centered style={styles.hint}>
              {t('looks.canvasHint')}
            </Text>
          )
        )}
      </View>
      <View role="toolbar" style={styles.tools}>
        <Tool icon="plus" label={t('looks.addPieces')} onPress={() => setSheet('add')} />
        <Tool
          icon="auto-fix"
          label={t('looks.tidy')}
          disabled={!pieces.some(({ placement }) => placement)}
          onPress={() => draft.change(tidied(pieces))}
        />
        <Tool icon="tag-outline" label={t('looks.details')} onPress={() => setSheet('details')} />
      </View>
      {sheet === 'add' && <PiecePicker draft={draft} onClose={closeSheet} />}
      {sheet === 'swap' && selected && (
        <SwapPicker
          draft={draft}
          leaving={selected}
          context={context}
          onSwapped={setSelectedKey}
          onClose={closeSheet}
        />
      )}
      {sheet === 'details' && (
        <Sheet
          title={t('looks.details')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <Field
            label={t('wardrobe.name')}
            value={name}
            maxLength={120}
            onChangeText={(typed) => setDetails({ ...details, name: typed })}
          />
          <OccasionChoices
            value={occasion}
            onChange={(chosen) => setDetails({ ...details, occasion: chosen })}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { minHeight: 52, flexDirection: 'row', marginHorizontal: space.xs, marginTop: space.xs },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
  hint: { flex: 1, alignSelf: 'center' },
});
