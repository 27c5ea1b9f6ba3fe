import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** A soft yellow banner, with room for a button under its message. */
export function Notice({ icon, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <View style={styles.line}>
        <Icon name={icon} size={20} color="onAccent" />
        <Text variant="label" color="onAccent" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.tile, backgroundColor: colors.accentSoft },
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
}));
