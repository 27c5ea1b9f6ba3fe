import { localDate } from '@outfit/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { LoadingState } from '../components/common/States';
import { Text } from '../components/common/Text';
import { TileGrid } from '../components/common/TileGrid';
import { CandidateCard, CAPTION_HEIGHT } from '../components/wardrobe/CandidateCard';
import { CandidateSheet } from '../components/wardrobe/CandidateSheet';
import { pickClothesPhotos } from '../components/wardrobe/useAddClothes';
import { useClothesIntake } from '../components/wardrobe/useClothesIntake';
import { counted, formatNumber } from '../i18n/format';
import type { ScreenProps } from '../navigation/types';
import { errorKey } from '../services/api';
import { showToast } from '../services/prompts';
import { useAppDispatch } from '../store/hooks';
import { editRecords, garmentName } from '../store/records';
import { radius, space, themedStyles } from '../styles/theme';
import { useLeaveGuard } from '../utils/useLeaveGuard';

export function AddClothesScreen({ navigation, route }: ScreenProps<'AddClothes'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    candidates,
    failures,
    progress: { done, total },
    take,
    retry,
    revise,
  } = useClothesIntake();
  const [editingId, setEditingId] = useState<string>();
  const editing = candidates.find(({ item }) => item.id === editingId);
  const wanted = candidates.filter((candidate) => candidate.wanted);
  const working = done < total;
  const allowLeaving = useLeaveGuard(wanted.length > 0 || working);
  const status = t('wardrobe.readingPhotos', { done: formatNumber(done), total: formatNumber(total) });

  useEffect(() => take(route.params.photos), [take, route.params.photos]);

  function save(): void {
    dispatch(
      editRecords({
        wardrobe: wanted.map(({ item }) => ({ ...item, name: item.name.trim() || garmentName(item) })),
      }),
    );
    allowLeaving();
    navigation.goBack();
    showToast(t('wardrobe.added'), {
      label: t('planner.fillWeek'),
      onPress: () => navigation.navigate('FillWeek', { from: localDate() }),
    });
  }

  return (
    <Screen
      back
      title={t('wardrobe.addClothes')}
      actions={
        <>
          <IconButton
            icon="camera-plus-outline"
            label={t('common.takePhoto')}
            onPress={() => pickClothesPhotos('camera').then(take)}
          />
          <IconButton
            icon="image-plus-outline"
            label={t('wardrobe.choosePhotos')}
            onPress={() => pickClothesPhotos('library').then(take)}
          />
        </>
      }
      footer={
        <Button
          label={t('wardrobe.addSelected', { number: formatNumber(wanted.length) })}
          busy={working}
          disabled={wanted.length === 0}
          onPress={save}
        />
      }
    >
      <View style={styles.status}>
        <Text variant="label" color="muted" role="status">
          {working ? status : candidates.length > 0 && t('wardrobe.reviewHint')}
        </Text>
        {working && (
          <View
            role="progressbar"
            aria-label={status}
            aria-valuenow={done}
            aria-valuemax={total}
            style={styles.track}
          >
            <View style={[styles.progress, { width: `${(100 * done) / total}%` }]} />
          </View>
        )}
        {failures.length > 0 && (
          <Notice
            icon="alert-circle-outline"
            message={[
              t('wardrobe.photosFailed', counted(failures.length)),
              ...new Set(failures.map(({ error }) => t(errorKey(error)))),
            ].join('\n')}
          >
            <Button kind="secondary" label={t('common.retry')} onPress={retry} />
          </Notice>
        )}
      </View>
      <TileGrid
        tiles={candidates}
        keyOf={({ item }) => item.id}
        tileWidth={170}
        heightAt={(width) => width + CAPTION_HEIGHT}
        render={(candidate) => (
          <CandidateCard candidate={candidate} onChange={revise} onEdit={setEditingId} />
        )}
        empty={working ? <LoadingState /> : undefined}
      />
      {editing && (
        <CandidateSheet candidate={editing} onChange={revise} onClose={() => setEditingId(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  status: { gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.md },
  track: { height: 4, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.tile },
  progress: { height: '100%', backgroundColor: colors.accent },
}));
