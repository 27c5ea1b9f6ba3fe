import type { DetectedItem } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { garmentName } from '../../store/records';
import { radius, themedStyles } from '../../styles/theme';
import { Touch } from '../common/Touch';
import { boxRect, positioned } from './geometry';
import type { Viewport } from './useViewport';

export interface OverlayProps {
  viewport: Viewport;
  items: DetectedItem[];
  selectedId?: string;
  onSelect(item: DetectedItem): void;
}

export function BoxOutlines({ viewport, items, selectedId, onSelect }: OverlayProps): ReactElement {
  const styles = useOutlineStyles();
  const { t } = useTranslation();
  // Smaller boxes lie on top, so that a shirt can be tapped inside its jacket.
  const largestFirst = [...items].sort((a, b) => b.box.w * b.box.h - a.box.w * a.box.h);
  return (
    <>
      {largestFirst.map((item) => (
        <Touch
          key={item.id}
          testID="box"
          label={[...new Set([t(`garments.category.${item.category}`), garmentName(item)])].join(': ')}
          onPress={() => onSelect(item)}
          style={[
            positioned(boxRect(viewport.photo, item.box)),
            styles.outline,
            selectedId !== undefined && (item.id === selectedId ? styles.selected : styles.faded),
          ]}
        >
          <View style={styles.contrast} />
        </Touch>
      ))}
    </>
  );
}

export const useOutlineStyles = themedStyles((colors) => ({
  outline: { borderWidth: 2, borderColor: colors.accent, borderRadius: radius.small },
  selected: { borderWidth: 3 },
  faded: { opacity: 0.5 },
  // Keeps the yellow visible on pale photos.
  contrast: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.onAccent,
    borderRadius: radius.small - 2,
    opacity: 0.25,
  },
}));
