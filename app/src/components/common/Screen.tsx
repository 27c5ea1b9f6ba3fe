import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, themedStyles, TWO_COLUMNS_WIDTH } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  titleLines?: number;
  /** Shows the back arrow; a function replaces going back. */
  back?: boolean | (() => void);
  /** Icon buttons at the title's end. */
  actions?: ReactNode;
  /** Pads, spaces and scrolls the children. Leave it out for a screen that brings its own list. */
  scroll?: boolean;
  /** Has room for two columns. */
  wide?: boolean;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  titleLines = 2,
  back,
  actions,
  scroll,
  wide,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // Browsers would still let the keyboard reach a tab that lies behind another.
  const hidden = !useIsFocused() && aboveTabs && Platform.OS === 'web';
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, hidden && styles.hidden]}>
      <View role="main" style={[styles.column, wide && styles.wide, safeArea]}>
        {Boolean(title || back || actions) && (
          <View style={[styles.header, Boolean(back) && styles.headerWithBack]}>
            {back && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={back === true ? navigation.goBack : back}
              />
            )}
            <Text
              variant={back ? 'heading' : 'title'}
              role={title ? 'heading' : 'none'}
              numberOfLines={titleLines}
              style={styles.fill}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  hidden: { visibility: 'hidden' } as object,
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { maxWidth: TWO_COLUMNS_WIDTH },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.edge,
    paddingEnd: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  headerWithBack: { paddingStart: space.xs },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.edge, padding: space.edge, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.md },
}));
