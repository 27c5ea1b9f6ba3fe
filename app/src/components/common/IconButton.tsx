import type { ReactElement } from 'react';
import { radius, themedStyles, TOUCH_SIZE, type Colors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName;
  color?: keyof Colors;
  fill?: 'accent' | 'tile';
}

export function IconButton({ icon, color, fill, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch {...props} style={[styles.button, fill && styles[fill], style]}>
      <Icon name={icon} color={color ?? (fill === 'accent' ? 'onAccent' : 'text')} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accent: { backgroundColor: colors.accent },
  tile: { backgroundColor: colors.tile },
}));
