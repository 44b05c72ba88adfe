import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from './components/ToastProvider';
import { RuntimeContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './services/startRuntime';
import { useAppSelector } from './store/hooks';
import { buildNavigationTheme, buildPaperTheme } from './theme/libraryThemes';
import { ThemeContext } from './theme/ThemeContext';
import { darkTheme, lightTheme } from './theme/tokens';

function ThemedApp(): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <ToastProvider>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <RootNavigator />
          </NavigationContainer>
        </ToastProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemedApp />
            </I18nextProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
