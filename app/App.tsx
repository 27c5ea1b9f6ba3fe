import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from './src/components/common/ConfirmHost';
import { DirectionView } from './src/components/common/DirectionView';
import { ToastHost } from './src/components/common/ToastHost';
import { DropTarget } from './src/components/scan/DropTarget';
import { RootNavigator } from './src/navigation/RootNavigator';
import { receiveShares } from './src/services/shares';
import { startApp } from './src/services/startApp';
import { createStore } from './src/store';
import { fontFiles, themedStyles } from './src/styles/theme';

export function App(): ReactElement | null {
  const styles = useStyles();
  const [store] = useState(createStore);
  const [started, setStarted] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  useEffect(() => {
    const stopping = startApp(store).finally(() => setStarted(true));
    const stopShares = receiveShares(store, stopping);
    return () => {
      stopShares();
      void stopping.then((stop) => stop());
    };
  }, [store]);

  if (!started || !(fontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <DirectionView style={styles.page}>
            <StatusBar style="auto" />
            <RootNavigator />
            <DropTarget />
            <ConfirmHost />
            <ToastHost />
          </DirectionView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.screen } }));
