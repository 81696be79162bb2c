import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Banners } from '../components/Screen';
import LineIcon from '../icons/LineIcon';
import { features, screens } from './features';
import ScreenStack from './ScreenStack';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();
const mount = (part) => features.map(({ [part]: Part }, index) => Part && <Part key={index} />);
const banners = mount('Banner');
const watchers = mount('Watcher');

// Each tab's stack holds every screen, so a case opened from the dashboard leads back to the dashboard.
const HomeTabs = ({ role }) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const allowed = screens.filter(({ roles }) => !roles || roles.includes(role));
  const optionsFor = ({ route }) => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '700' },
    tabBarStyle: { height: 60 + bottom, display: (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home' ? 'flex' : 'none' },
  });
  return (
    <Banners value={banners}>
      <Tabs.Navigator screenOptions={optionsFor}>
        {tabs.map(({ name, path, home }) => (
          <Tabs.Screen key={name} name={name} options={{ tabBarIcon: ({ color }) => <LineIcon name={path} color={color} /> }}>
            {() => <ScreenStack screens={[{ name: 'Home', component: home }, ...allowed]} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {watchers}
    </Banners>
  );
};

export default HomeTabs;
