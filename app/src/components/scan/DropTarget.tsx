import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { draggingOver } from '../../services/shares/dragging';
import { radius, themedStyles } from '../../styles/theme';
import { useSignal } from '../../utils/signal';
import { EmptyState } from '../common/States';

export function DropTarget(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!useSignal(draggingOver)) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.target]}>
      <EmptyState icon="image-plus-outline" title={t('scan.drop')} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    opacity: 0.95,
    borderWidth: 4,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.sheet,
    backgroundColor: colors.screen,
    pointerEvents: 'none',
  },
}));
