import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  busy?: boolean;
}

const INK = { primary: 'onAccent', secondary: 'text', plain: 'text', danger: 'danger' } as const;

export function Button({ kind = 'primary', icon, busy, disabled, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[kind];
  return (
    <Touch
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {props.label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tile },
  plain: {},
  danger: { backgroundColor: colors.tile },
}));
