import type { Placement } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { withinCanvas } from './layout';
import { broughtForward, type DraftPiece, pieceKey, without, withPlacement } from './lookDraft';
import type { ShownPiece } from './shownPieces';
import type { LookDraft } from './useLookDraft';

interface Props {
  draft: LookDraft;
  selected: ShownPiece<DraftPiece>;
  onSwap(): void;
}

/** All that fingers can do to a piece, for a mouse, a keyboard or a screen reader. */
const NUDGES: { name: string; icon: IconName; of: keyof Placement; by: number }[] = [
  { name: 'left', icon: 'arrow-left-thin', of: 'x', by: -0.04 },
  { name: 'right', icon: 'arrow-right-thin', of: 'x', by: 0.04 },
  { name: 'up', icon: 'arrow-up-thin', of: 'y', by: -0.03 },
  { name: 'down', icon: 'arrow-down-thin', of: 'y', by: 0.03 },
  { name: 'smaller', icon: 'magnify-minus-outline', of: 'size', by: -0.05 },
  { name: 'larger', icon: 'magnify-plus-outline', of: 'size', by: 0.05 },
  { name: 'rotate', icon: 'rotate-right', of: 'rotation', by: Math.PI / 12 },
];

export function Tool({
  icon,
  label,
  disabled,
  onPress,
}: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Touch label={label} disabled={disabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} />
      <Text variant="caption" color="muted" centered numberOfLines={1}>
        {label}
      </Text>
    </Touch>
  );
}

export function PieceTools({
  draft: { shown, change },
  selected: { piece, placement },
  onSwap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [adjusting, setAdjusting] = useState(false);
  const key = pieceKey(piece);

  if (adjusting) {
    return (
      <DirectionView leftToRight style={styles.nudges}>
        {NUDGES.map(({ name, icon, of, by }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`looks.${name}`)}
            style={styles.nudge}
            onPress={() =>
              change(withPlacement(shown, key, withinCanvas({ ...placement, [of]: placement[of] + by })))
            }
          />
        ))}
        <IconButton
          icon="check"
          fill="tile"
          label={t('common.done')}
          style={styles.nudge}
          onPress={() => setAdjusting(false)}
        />
      </DirectionView>
    );
  }
  return (
    <View style={styles.tools}>
      <Tool icon="swap-horizontal" label={t('looks.swap')} onPress={onSwap} />
      <Tool
        icon={piece.locked ? 'lock-open-variant-outline' : 'lock-outline'}
        label={t(piece.locked ? 'looks.unlock' : 'looks.lock')}
        onPress={() =>
          change(
            shown.map((each) => (each.piece === piece ? { ...piece, locked: !piece.locked } : each.piece)),
          )
        }
      />
      <Tool icon="arrow-all" label={t('looks.adjust')} onPress={() => setAdjusting(true)} />
      <Tool
        icon="flip-to-front"
        label={t('looks.forward')}
        onPress={() => change(broughtForward(shown, key))}
      />
      <Tool
        icon="close-circle-outline"
        label={t('common.remove')}
        onPress={() => change(without(shown, key))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
  },
  nudges: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  nudge: { flexShrink: 1 },
});
