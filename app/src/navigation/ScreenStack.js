import { createStackNavigator } from '@react-navigation/stack';
import CrashBoundary from '../components/CrashBoundary';
import Screen from '../components/Screen';

const Stack = createStackNavigator();
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const inScreen = (wayOut) => <Screen title="Something went wrong">{wayOut}</Screen>;
const guard = ({ children }) => <CrashBoundary frame={inScreen}>{children}</CrashBoundary>;

const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={guard}>
    {screens.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
