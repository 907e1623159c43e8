import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { authScreens } from '../screens/auth/screens';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import { contentScreens } from '../screens/content/screens';
import { useTheme } from '../theme';
import { areaScreens } from './areaScreens';
import { builtOnArrival } from './builtOnArrival';
import type { RootParams } from './routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}

const routesOf = (screens: Record<string, () => Promise<unknown>>) =>
  Object.entries(screens).map(([name, load]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParams}
      component={builtOnArrival(
        load as () => Promise<{ default: ComponentType }>,
      )}
    />
  ));

const CUSTOMER_ROUTES = routesOf(areaScreens);
const GUEST_ROUTES = routesOf({
  Impact: () => import('../screens/content/ImpactScreen'),
  ...authScreens,
  ...contentScreens,
});

const Navigation = ({ signedIn }: { signedIn: boolean }) => {
  const { dark, colours } = useTheme();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [dark, colours]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
        }}
      >
        {/* The keys close the screens that both groups have when the customer signs out. */}
        {signedIn ? (
          <Stack.Group navigationKey="customer">
            <Stack.Screen name="Tabs" component={Tabs} />
            {CUSTOMER_ROUTES}
          </Stack.Group>
        ) : (
          <Stack.Group navigationKey="guest">
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            {GUEST_ROUTES}
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
