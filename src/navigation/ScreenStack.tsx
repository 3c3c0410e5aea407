import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState, Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useReducedMotion } from '../hooks';
import { colors } from '../theme';
import type { RootStackParamList, Screens } from './types';

const Stack = createNativeStackNavigator();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
  },
};

interface ScreenStackProps {
  /** The first one is shown first. */
  screens: Partial<Screens<RootStackParamList>>;
  initialState?: InitialState;
  /** Wraps the stack in views that stay in place while screens change. */
  layout?: (props: { children: ReactNode }) => ReactElement;
}

export function ScreenStack({
  screens,
  initialState,
  layout,
}: ScreenStackProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        layout={layout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
