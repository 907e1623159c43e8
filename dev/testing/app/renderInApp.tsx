import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import AppProviders from '../../../src/AppProviders';
import { memoryDevice } from './memoryDevice';

/** Draws a part of the app with its store, theme, words and navigation around it. */
export function renderInApp(part: ReactElement, device = memoryDevice()) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProviders device={device}>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  );
  return { ...render(part, { wrapper }), device };
}
