import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
