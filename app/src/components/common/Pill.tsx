import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Strip } from './Strip';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): void;
  /** Left out for a pill that is a plain action. */
  selected?: boolean;
  /** One of several that can be on together: dark with a tick, rather than yellow. */
  multiple?: boolean;
  count?: number;
  icon?: IconName;
  swatch?: string;
}

export function Pill({ label, onPress, selected, multiple, count, icon, swatch }: Props): ReactElement {
  const styles = useStyles();
  const ink = !selected ? 'muted' : multiple ? 'onInverse' : 'onAccent';
  const shownIcon = selected && multiple ? 'check' : icon;
  const role = selected === undefined ? 'button' : multiple ? 'checkbox' : 'radio';
  const countText = count === undefined ? '' : formatNumber(count);
  return (
    <Touch
      label={`${label} ${countText}`.trim()}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && (multiple ? styles.ticked : styles.chosen)]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
        {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={ink}>
            {countText}
          </Text>
        )}
      </View>
    </Touch>
  );
}

/** Pills that wrap, or with `scroll` one line that runs to the screen's edges. */
export function PillGroup({ scroll, children }: { scroll?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (!scroll) return <View style={styles.wrapping}>{children}</View>;
  return <Strip gap={space.sm}>{children}</Strip>;
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.tile,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colors.accent },
  ticked: { backgroundColor: colors.inverse },
  swatch: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 1, borderColor: colors.hairline },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
