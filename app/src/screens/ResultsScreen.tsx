import type { DetectedItem } from '@outfit/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Pill, PillGroup } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { ErrorState, LoadingState } from '../components/common/States';
import { NO_ZOOM } from '../components/photo/geometry';
import { ZoomButton } from '../components/photo/ZoomButton';
import { OffersSheet } from '../components/results/OffersSheet';
import { NoClothing, ScanFailure } from '../components/results/Outcomes';
import { type Outfit, outfitName, outfitsOf } from '../components/results/outfits';
import { OutfitSection } from '../components/results/OutfitSection';
import { PeoplePicker } from '../components/results/PeoplePicker';
import { ResultsLayout, useTwoColumns } from '../components/results/ResultsLayout';
import { ResultsPhoto, useResultsPhoto } from '../components/results/ResultsPhoto';
import { useOwnedAlike } from '../components/results/useOwnedAlike';
import { ScanProgress } from '../components/scan/ScanProgress';
import { useScanDeletion } from '../components/scan/useScanDeletion';
import type { ScreenProps } from '../navigation/types';
import { selectOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadResult } from '../store/scans/requests';
import { isFinished, selectScan, selectScanResult } from '../store/scans/slice';
import { startRescan } from '../store/scans/starting';
import { space } from '../styles/theme';
import { useRequest } from '../utils/useRequest';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scanId } = route.params;
  const scan = useAppSelector((state) => selectScan(state, scanId));
  const result = useAppSelector((state) => selectScanResult(state, scanId));
  const online = useAppSelector(selectOnline);
  const twoColumns = useTwoColumns();
  const photo = useResultsPhoto(scan, twoColumns);
  const ownedAlike = useOwnedAlike(result);
  const remove = useScanDeletion(navigation.goBack);
  const [selectedId, setSelectedId] = useState<string>();
  const [person, setPerson] = useState<Outfit['person']>();

  // The queue delivers the results of a scan that is under way; others are fetched, again on reconnecting.
  const finished = scan !== undefined && isFinished(scan.status);
  const wanted = (finished || !scan) && (online ? 'fresh' : 'stored');
  const loading = useRequest(
    useCallback(async () => wanted && dispatch(loadResult(scanId)), [dispatch, scanId, wanted]),
  );

  const matching = result?.status === 'analysing';
  const items = (scan?.status !== 'failed' && result?.items) || [];
  const outfits = outfitsOf(items);
  const chosen = outfits.length > 1 ? outfits.find((outfit) => outfit.person === person) : undefined;
  const listed = chosen ? [chosen] : outfits;
  const selected = items.find(({ id }) => id === selectedId);
  const select = ({ id }: DetectedItem): void => setSelectedId(id);
  const editBoxes = (): void => navigation.navigate('BoxEditor', { scanId });

  function narrowTo(outfit?: Outfit): void {
    setPerson(outfit?.person);
    photo.viewport.setZoom(NO_ZOOM);
  }

  function renderOutcome(): ReactElement | ReactElement[] {
    if (scan?.status === 'failed') return <ScanFailure scan={scan} />;
    if (items.length > 0)
      return listed.map((outfit) => (
        <OutfitSection
          key={outfit.person ?? 'loose'}
          {...{ scanId, outfit, photo, matching, ownedAlike }}
          title={listed.length > 1 ? outfitName(outfit, outfits) : undefined}
          onSelect={select}
        />
      ));
    if (scan && !finished) return <ScanProgress scan={scan} />;
    if (result?.status === 'no_items') return <NoClothing onDraw={editBoxes} />;
    return loading.error ? <ErrorState error={loading.error} onRetry={loading.reload} /> : <LoadingState />;
  }

  const photoWithTools = scan && (photo.uri || scan.status !== 'failed') && (
    <View style={styles.photo}>
      <ResultsPhoto
        photo={photo}
        items={chosen?.items ?? items}
        selectedId={selected?.id}
        onSelect={select}
      />
      {result && (finished || items.length > 0) && (
        <View style={styles.tools}>
          <View style={styles.fill}>
            {finished && (
              <PillGroup>
                {items.length > 0 && (
                  <Pill icon="vector-rectangle" label={t('results.editBoxes')} onPress={editBoxes} />
                )}
                <Pill
                  icon="refresh"
                  label={t('results.rescan')}
                  onPress={() => navigation.replace('Results', { scanId: dispatch(startRescan(scan)) })}
                />
              </PillGroup>
            )}
          </View>
          <ZoomButton viewport={photo.viewport} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      back
      wide={twoColumns}
      title={t('results.title')}
      actions={
        scan && (
          <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={() => remove([scanId])} />
        )
      }
    >
      <ResultsLayout photo={photoWithTools}>
        {outfits.length > 1 && <PeoplePicker {...{ outfits, photo, chosen }} onChoose={narrowTo} />}
        {renderOutcome()}
      </ResultsLayout>
      {selected && (
        <OffersSheet
          key={selected.id}
          {...{ item: selected, photo, matching }}
          ownedAlikeId={ownedAlike.get(selected.id)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { gap: space.sm, marginBottom: -space.xs },
  tools: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
});
