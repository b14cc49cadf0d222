import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from './src/components/overlays/OverlayHost';
import { ToastLifetime } from './src/components/ToastLifetime';
import { StoreContext, useAppState, useServices } from './src/contexts/StoreContext';
import { AppThemeProvider } from './src/contexts/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/launch/CrashBoundary';
import { LaunchProblemScreen } from './src/screens/launch/LaunchProblemScreen';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store/createAppStore';
import { FONT_ASSETS } from './src/styles/tokens';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.startSession(), [store]);
  return (
    <StoreContext value={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppThemeProvider>
              <AppContent />
              <ToastLifetime />
            </AppThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
}

/** Keeps the splash screen until the fonts and the data are ready. */
function AppContent() {
  const { systemUi } = useServices();
  const launch = useAppState((state) => state.launch);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  // The system font is better than no app, so a font error also ends the wait.
  const isReady = (areFontsLoaded || fontError !== null) && launch.status !== 'loading';

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  if (!isReady) return null;
  return (
    <CrashBoundary>
      <OverlayHost>
        {launch.status === 'blocked' ? (
          <LaunchProblemScreen problem={launch.problem} automaticBackup={launch.automaticBackup} />
        ) : (
          <RootNavigator />
        )}
      </OverlayHost>
    </CrashBoundary>
  );
}
