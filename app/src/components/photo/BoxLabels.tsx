import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { garmentName } from '../../store/records';
import { radius, space, themedStyles } from '../../styles/theme';
import { Text } from '../common/Text';
import type { OverlayProps } from './BoxOutlines';
import { boxRect, type Size } from './geometry';
import { placeLabels } from './labelPlacement';

/** Each label is measured unseen, then moved to its place. Screen readers hear the boxes instead. */
export function BoxLabels({ viewport, items, selectedId, onSelect }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const places = placeLabels(
    items.flatMap(({ id, box }) =>
      sizes[id] ? [{ id, box: boxRect(viewport.photo, box), size: sizes[id] }] : [],
    ),
    // The ground beside a narrow photo is room where a label hides nothing.
    { x: 0, y: 0, ...viewport.stage },
  );
  return (
    <>
      {items.map((item) => {
        const { id, category, type } = item;
        const place = places.get(id);
        const faded = selectedId !== undefined && id !== selectedId;
        return (
          <Pressable
            key={id}
            testID={place && 'box-label'}
            aria-hidden
            tabIndex={-1}
            hitSlop={space.sm}
            onPress={() => onSelect(item)}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 &&
              setSizes((known) => ({ ...known, [id]: { width: layout.width, height: layout.height } }))
            }
            style={[
              styles.label,
              { maxWidth: viewport.stage.width - space.md },
              faded && styles.faded,
              place ? { transform: [{ translateX: place.x }, { translateY: place.y }] } : styles.unseen,
            ]}
          >
            <Text variant="caption" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {category === 'accessory'
                ? garmentName({ category, type })
                : t(`garments.category.${category}`)}
            </Text>
          </Pressable>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.small - 2,
    backgroundColor: colors.accent,
  },
  faded: { backgroundColor: colors.productBackdrop },
  unseen: { opacity: 0, pointerEvents: 'none' },
}));
