import type { DetectedItem } from '@outfit/contract';
import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { thumbnailPath } from '../../store/scans/persistence';
import { selectScanResult, type ScanEntry } from '../../store/scans/slice';
import { clamp, type Size } from '../photo/geometry';
import type { ScanPhoto } from '../photo/ItemCrop';
import { PhotoStage } from '../photo/PhotoStage';
import { useViewport, type Viewport } from '../photo/useViewport';
import { ScanSweep } from '../scan/ScanSweep';
import { useScanPhoto } from '../scan/useScanPhoto';
import { usePhotoRoom } from './ResultsLayout';

export interface ShownPhoto extends ScanPhoto {
  viewport: Viewport;
  beingRead: boolean;
  onSize(size: Size): void;
}

const USUAL_SIZE = { width: 3, height: 4 };
const LEAST_HEIGHT = 160;

export function useResultsPhoto(scan: ScanEntry | undefined, twoColumns = false): ShownPhoto {
  const { width, height: mostHeight } = usePhotoRoom(twoColumns);
  const full = useScanPhoto(scan);
  const thumbnail = useScanPhoto(full ? undefined : scan, thumbnailPath);
  const uri = full ?? thumbnail;
  const result = useAppSelector((state) => scan && selectScanResult(state, scan.id));
  const [loadedSize, onSize] = useState<Size>(USUAL_SIZE);
  const size = result ?? loadedSize;
  const aspect = size.width / size.height;
  const height = Math.round(clamp(width / aspect, LEAST_HEIGHT, mostHeight));
  const busy =
    scan?.status === 'queued'
      ? scan.unprepared
      : scan?.status === 'uploading' || scan?.status === 'analysing';
  const beingRead = Boolean(busy) && !result?.items.length;
  return { uri, aspect, viewport: useViewport({ width, height }, aspect), beingRead, onSize };
}

interface Props {
  photo: ShownPhoto;
  items?: DetectedItem[];
  selectedId?: string;
  onSelect?(item: DetectedItem): void;
}

export function ResultsPhoto({ photo, items = [], selectedId, onSelect }: Props): ReactElement {
  const { viewport, uri, beingRead, onSize } = photo;
  return (
    <PhotoStage
      {...{ viewport, uri, items, selectedId }}
      onSelect={(item) => onSelect?.(item)}
      onPhotoSize={onSize}
    >
      {beingRead && <ScanSweep over={viewport.visible} />}
    </PhotoStage>
  );
}
