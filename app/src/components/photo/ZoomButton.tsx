import type { Box } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { NO_ZOOM } from './geometry';
import type { Viewport } from './useViewport';

const STEP = 2.5;

/** Zoom for those who cannot pinch. */
export function ZoomButton({ viewport, focus }: { viewport: Viewport; focus?: Box }): ReactElement {
  const { t } = useTranslation();
  const zoomed = viewport.zoom.scale > 1;
  const centre = focus ? { x: focus.x + focus.w / 2, y: focus.y + focus.h / 2 } : NO_ZOOM.centre;
  return (
    <IconButton
      icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      color="muted"
      label={t(zoomed ? 'results.zoomOut' : 'results.zoomIn')}
      onPress={() => viewport.setZoom(zoomed ? NO_ZOOM : { scale: STEP, centre })}
    />
  );
}
