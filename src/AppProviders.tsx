import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FormatProvider } from './helper/useFormat';
import { usePreferences } from './hooks/usePreferences';
import { createI18n } from './i18n';
import type { Device } from './native/device';
import { DeviceContext } from './native/DeviceContext';
import ActivitySensor from './screens/auth/ActivitySensor';
import {
  AmountsHiddenContext,
  OnlineContext,
} from './screens/components/contexts';
import { watchPhone } from './store/connectionWatch';
import { createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { selectAppActive, selectOnline } from './store/reducers/connection';
import { ThemeProvider } from './theme';

// The theme comes last: dialogs are drawn at its level, and need all the others.
const StoreContexts = ({ children }: PropsWithChildren) => {
  const { theme, accent, language, amountsHidden } = usePreferences();
  const online = useAppSelector(selectOnline);
  const appActive = useAppSelector(selectAppActive);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <OnlineContext value={online}>
        <AmountsHiddenContext value={amountsHidden || !appActive}>
          <FormatProvider>
            <ThemeProvider theme={theme} accent={accent}>
              {children}
            </ThemeProvider>
          </FormatProvider>
        </AmountsHiddenContext>
      </OnlineContext>
    </I18nextProvider>
  );
};

const AppProviders = ({
  device,
  children,
}: PropsWithChildren<{ device: Device }>) => {
  const [store] = useState(() => createStore(device));
  useEffect(() => watchPhone(store, device), [store, device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <Provider store={store}>
            <ActivitySensor>
              <StoreContexts>{children}</StoreContexts>
            </ActivitySensor>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;
