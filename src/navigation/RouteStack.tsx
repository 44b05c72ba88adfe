import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

/** Screens by route name. A screen types its own `route` prop with `StaticScreenProps`. */
export type Routes = Record<string, ComponentType<never>>;

const Stack = createNativeStackNavigator();

/** A stack that starts at the first of `routes`. */
export function RouteStack({ routes }: { routes: Routes }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
