import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import Providers from '../../src/Providers';

const Stack = createStackNavigator();

/** Renders one element as a screen of its own, inside the app's providers. */
export const renderInApp = (element) =>
  render(
    <Providers>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Home">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
