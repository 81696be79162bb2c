import { createStackNavigator } from '@react-navigation/stack';
import CrashBoundary from '../components/CrashBoundary';

const Stack = createStackNavigator();
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const guard = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={guard}>
    {screens.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
