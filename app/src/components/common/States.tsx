import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { errorKey } from '../../services/api';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** A lower window needs its room for the words and buttons. */
const ICON_FROM_HEIGHT = 640;

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.state}>
      {height >= ICON_FROM_HEIGHT && (
        <View style={styles.icon}>
          <Icon name={icon} size={36} color="onAccent" />
        </View>
      )}
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" title={t('common.failed')} message={t(errorKey(error))}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().muted} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  icon: {
    width: 76,
    height: 76,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 320 },
  buttons: { minWidth: 220, gap: space.sm, marginTop: space.md },
}));
