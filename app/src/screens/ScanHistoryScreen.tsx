import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SelectionBar, useSelection } from '../components/common/Selection';
import { EmptyState } from '../components/common/States';
import { TileGrid } from '../components/common/TileGrid';
import { ScanCard, scanCardHeight } from '../components/scan/ScanCard';
import { useScanDeletion } from '../components/scan/useScanDeletion';
import { showError } from '../services/prompts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadScans } from '../store/scans/requests';
import { selectScanCursor, selectScans } from '../store/scans/slice';

export function ScanHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scans = useAppSelector(selectScans);
  const cursor = useAppSelector(selectScanCursor);
  const selection = useSelection();
  const remove = useScanDeletion(selection.end);
  return (
    <Screen
      back
      title={t('scan.recent')}
      actions={
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={t('scan.select')}
          onPress={selection.start}
        />
      }
      footer={
        selection.active && <SelectionBar selection={selection} onDelete={() => remove(selection.ids)} />
      }
    >
      <TileGrid
        tiles={scans}
        keyOf={({ id }) => id}
        render={(scan, width) => <ScanCard scan={scan} width={width} selection={selection} />}
        tileWidth={112}
        heightAt={scanCardHeight}
        onEndReached={() => cursor && dispatch(loadScans(cursor)).catch(showError)}
        empty={<EmptyState icon="camera-outline" title={t('scan.first')} message={t('scan.hint')} />}
      />
    </Screen>
  );
}
