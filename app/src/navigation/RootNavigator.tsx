import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectLinks } from '../components/account/useConnectLinks';
import { useRightToLeft } from '../i18n';
import { HomeScreen } from '../screens/HomeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StartFailureScreen } from '../screens/StartFailureScreen';
import { followBackButton } from '../services/backButton';
import { accountUnreadable } from '../services/startApp';
import { selectUserId } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { useColors } from '../styles/theme';
import { useSignal } from '../utils/signal';
import { accountScreens } from './accountRoutes';
import { chatScreens } from './chatRoutes';
import { navigationRef } from './navigationRef';
import { plannerScreens } from './plannerRoutes';
import { scanScreens } from './scanRoutes';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();

// From iOS 26 a drag anywhere would go back, also one that is meant for a box, a zoomed photo or a piece.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SIGNED_IN_SCREENS = Object.entries({
  Home: HomeScreen,
  ...scanScreens,
  ...plannerScreens,
  ...chatScreens,
  ...accountScreens,
}) as [keyof RootParams, ComponentType][];

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const userId = useAppSelector(selectUserId);
  const unreadable = useSignal(accountUnreadable);
  useConnectLinks();
  useEffect(() => followBackButton(), []);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screen, card: colors.screen, text: colors.text },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={useRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {userId === null ? (
          <Stack.Screen name="SignIn" component={unreadable ? StartFailureScreen : SignInScreen} />
        ) : (
          SIGNED_IN_SCREENS.map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
