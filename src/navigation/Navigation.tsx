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
import ImpactScreen from '../screens/content/ImpactScreen';
import { contentScreens } from '../screens/content/screens';
import { useTheme } from '../theme';
import { areaScreens } from './areaScreens';
import type { RootParams } from './routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}

const routesOf = (screens: Record<string, () => unknown>) =>
  Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParams}
      getComponent={getComponent as () => ComponentType}
    />
  ));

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
            {routesOf(areaScreens)}
          </Stack.Group>
        ) : (
          <Stack.Group navigationKey="guest">
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="Impact" getComponent={() => ImpactScreen} />
            {routesOf({ ...authScreens, ...contentScreens })}
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
