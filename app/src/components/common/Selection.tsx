import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { counted } from '../../i18n/format';
import { radius, space, themedStyles } from '../../styles/theme';
import { useSystemBack } from '../../utils/useSystemBack';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface Selection {
  active: boolean;
  ids: string[];
  /** Starts selecting with nothing ticked, for those who cannot long-press. */
  start(): void;
  toggle(id: string): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<string[]>();
  const start = useCallback(() => setIds([]), []);
  const end = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(
    (id: string) =>
      setIds((now = []) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    [],
  );
  useSystemBack(ids !== undefined && end);
  return { active: ids !== undefined, ids: ids ?? [], start, toggle, end };
}

interface BarProps {
  selection: Selection;
  onDelete(): void;
  /** More icon buttons. */
  children?: ReactNode;
}

/** For a screen's footer while a selection is active. */
export function SelectionBar({ selection, onDelete, children }: BarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={styles.bar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={selection.end} />
      <Text variant="strong" aria-live="polite" style={styles.count}>
        {t('common.selected', counted(selection.ids.length))}
      </Text>
      {children}
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('common.delete')}
        disabled={selection.ids.length === 0}
        onPress={onDelete}
      />
    </View>
  );
}

/** The tick in a tile's corner. */
export function SelectionMark({ selected }: { selected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, selected && styles.ticked]}>
      {selected && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  count: { flex: 1 },
  mark: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.screen,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
