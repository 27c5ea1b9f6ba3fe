import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentToast, type Toast } from '../../services/prompts';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { createSignal, useSignal } from '../../utils/signal';
import { useIsTopmost } from '../../utils/useIsTopmost';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  placement?: 'top' | 'bottom';
}

// Without the second wrapper, a toast never goes away.
const useToast = createToastHook(View, View);
const hosts = createSignal<string[]>([]);

// At the foot: clear of the tab bar with the add button above it, and of a screen's footer.
const OFFSETS = { top: space.xl, bottom: 144 };

function ToastCard({ message, action, placement }: Toast & Required<Props>): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 2 * space.edge, 480);
  const insets = useSafeAreaInsets();
  // The library keeps clear of the system's bars everywhere but on Android.
  const offset = OFFSETS[placement] + (Platform.OS === 'android' ? insets[placement] : 0);
  return (
    <View role="alert" style={[styles.card, { [placement]: offset, start: -width / 2, width }]}>
      <Text variant="label" color="onInverse" style={styles.message} onPress={() => currentToast.set(null)}>
        {message}
      </Text>
      {action && (
        <Touch
          label={action.label}
          style={styles.action}
          onPress={() => {
            currentToast.set(null);
            action.onPress();
          }}
        >
          <Text variant="strong" color="onInverse">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

function ToastPresenter({ toast, placement = 'bottom' }: Props & { toast: Toast }): null {
  const { show } = useToast();
  useEffect(() => {
    show({
      id: 'current',
      placement,
      duration: null,
      render: () => <ToastCard {...toast} placement={placement} />,
    });
  }, [show, toast, placement]);
  return null;
}

/** Shows `showToast`'s message. Each sheet has its own host, so that the message is never under a sheet. */
export function ToastHost({ placement }: Props): ReactElement | null {
  const toast = useSignal(currentToast);
  if (!useIsTopmost(hosts) || !toast) return null;
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastPresenter toast={toast} placement={placement} />
      </ToastProvider>
    </OverlayProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    // With a margin instead, the library's wrapper would grow over the tab bar and swallow its taps.
    position: 'absolute',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    borderRadius: radius.tile,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
