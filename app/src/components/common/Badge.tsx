import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: 'accent' | 'soft' | 'inverse' | 'quiet';
}

const INK = { accent: 'onAccent', soft: 'onAccent', inverse: 'onInverse', quiet: 'muted' } as const;

export function Badge({ label, tone = 'soft' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="caption" color={INK[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
  },
  accent: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.accentSoft },
  inverse: { backgroundColor: colors.inverse },
  quiet: { borderWidth: 1, borderColor: colors.hairline, paddingVertical: 1 },
}));
