import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { colours } from './src/config/theme';
import { ServicesContext } from './src/hooks/useServices';
import { AppRoot } from './src/navigation/AppRoot';
import type { Services } from './src/services/services';
import { createStore } from './src/store/createStore';
import { closeSheet } from './src/store/slices/liveSlice';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <SafeAreaView edges={['left', 'right']} style={styles.root}>
              <ErrorBoundary onRecover={() => store.dispatch(closeSheet())}>
                <DoubleTapGuard>
                  <AppRoot />
                </DoubleTapGuard>
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaView>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.screen },
});
