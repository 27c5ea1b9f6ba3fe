import type { Box } from '@outfit/contract';
import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { Picture } from '../common/Picture';
import { photoRect, positioned } from './geometry';

export interface ScanPhoto {
  uri: string | undefined;
  aspect: number;
}

export const CROP_SIDE = 56;
const STAGE = { width: CROP_SIDE, height: CROP_SIDE };

/** An item's part of the photo, cut on the device so that it shows as soon as its box does. */
export function ItemCrop({ photo: { uri, aspect }, box }: { photo: ScanPhoto; box: Box }): ReactElement {
  const styles = useStyles();
  // In heights of the photo: the square that holds most of the box and stays inside the photo.
  const side = Math.min(Math.sqrt(box.w * aspect * box.h) * 1.15, aspect, 1);
  const zoom = { scale: Math.max(aspect, 1) / side, centre: { x: box.x + box.w / 2, y: box.y + box.h / 2 } };
  return (
    <DirectionView leftToRight style={styles.crop}>
      <Picture uri={uri} style={positioned(photoRect(STAGE, aspect, zoom)) as object} />
    </DirectionView>
  );
}

const useStyles = themedStyles((colors) => ({
  crop: { ...STAGE, overflow: 'hidden', borderRadius: radius.small, backgroundColor: colors.screen },
}));
