import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { onBackButton } from '../../services/backButton';
import { COLUMN_WIDTH, radius, space, themedStyles } from '../../styles/theme';
import { ConfirmHost } from './ConfirmHost';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface Props {
  title: string;
  onClose(): void;
  /** A fixed share of the window's height, for children that bring their own list or change size. */
  height?: number;
  /** False for children that bring their own list. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** In a low window a fixed share would show next to nothing, so the sheet takes what there is. */
const LEAST_FIXED_HEIGHT = 500;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

/** Starts where `offsetRef` says that it was left. */
function ScrolledBody({
  offsetRef,
  children,
}: {
  offsetRef: RefObject<number>;
  children: ReactNode;
}): ReactElement {
  const list = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={() => list.current?.scrollTo({ y: offsetRef.current, animated: false })}
    >
      {children}
    </ScrollView>
  );
}

function OpenSheet({ title, onClose, height, footer, children }: Omit<Props, 'scroll'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wide = window.width > COLUMN_WIDTH;
  const drop = useSharedValue(40);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      drop.set(withTiming(0));
    });

  useEffect(
    () =>
      onBackButton(() => {
        onClose();
        return true;
      }),
    [onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <DirectionView style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.stage, wide && styles.stageWide, { paddingTop: insets.top + space.xl }]}
          >
            <Animated.View
              onLayout={() => drop.set(withTiming(0, { duration: 180 }))}
              style={[
                styles.sheet,
                wide && styles.dialog,
                {
                  paddingBottom: insets.bottom,
                  height: height && Math.max(LEAST_FIXED_HEIGHT, height * window.height),
                },
                slide,
              ]}
            >
              <GestureDetector gesture={drag}>
                <View collapsable={false} style={styles.header}>
                  <Text variant="heading" role="heading" style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </GestureDetector>
              {children}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </KeyboardAvoidingView>
          <ConfirmHost />
          <ToastHost placement="top" />
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Open while it is rendered: a bottom sheet on phones, a centred dialog on wide windows.
 * It steps aside while another screen covers its own, and is there again afterwards, scrolled as it was.
 */
export function Sheet({ scroll = true, children, ...props }: Props): ReactElement | null {
  const styles = useStyles();
  const focused = useIsFocused();
  const offsetRef = useRef(0);
  // Meanwhile it holds its place in the browser's history.
  useEffect(() => (focused ? undefined : onBackButton(() => false)), [focused]);
  if (!focused) return null;
  return (
    <OpenSheet {...props}>
      {scroll ? (
        <ScrolledBody offsetRef={offsetRef}>{children}</ScrolledBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </OpenSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: 'solid' },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stageWide: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.screen,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.sheetEdge,
    overflow: 'hidden',
  },
  dialog: { maxWidth: 560, marginBottom: space.xl, borderWidth: 1, borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.edge,
    paddingEnd: space.sm,
    paddingVertical: space.sm,
  },
  content: { gap: space.md, padding: space.edge, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.md },
}));
