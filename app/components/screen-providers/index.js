import { QueryClientProvider } from '@tanstack/react-query';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { getTheme } from 'config/theme';
import { ComponentIdContext } from 'hooks/useComponentId';
import { ServicesContext } from 'hooks/useServices';
import { ThemeContext } from 'hooks/useTheme';

/** react-native-navigation mounts each screen as its own React root, so each one needs all providers. */
export default function ScreenProviders({ services, componentId, children }) {
  const theme = getTheme(useColorScheme());

  return (
    <ServicesContext value={services}>
      <ComponentIdContext value={componentId}>
        <ThemeContext value={theme}>
          <StoreProvider store={services.store}>
            <QueryClientProvider client={services.queryClient}>
              <GestureHandlerRootView>
                <SafeAreaProvider>{children}</SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </StoreProvider>
        </ThemeContext>
      </ComponentIdContext>
    </ServicesContext>
  );
}
