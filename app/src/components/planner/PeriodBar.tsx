import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  title: string;
  onStep(direction: -1 | 1): void;
  children?: ReactNode;
}

export function PeriodBar({ title, onStep, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Text variant="strong" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      {children}
      <IconButton icon="chevron-left" label={t('planner.previous')} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label={t('planner.next')} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'center' }, title: { flex: 1 } });
