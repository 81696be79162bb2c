import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Banners } from '../components/Screen';
import LineIcon from '../icons/LineIcon';
import { SIDE_BAR_WIDTH, textSize } from '../utils/theme';
import useWide from '../utils/useWide';
import Brand, { BRAND_HEIGHT } from './Brand';
import { features, screensFor } from './features';
import RoleWatcher from './RoleWatcher';
import ScreenStack from './ScreenStack';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();
const LABEL = { fontFamily: 'System', fontWeight: '700' };
const mount = (part) => features.map(({ [part]: Part }, index) => Part && <Part key={index} />);
const banners = { home: mount('Banner'), inner: mount('InnerBanner') };
const watchers = mount('Watcher');

// Each tab's stack holds every screen, so a case opened from the dashboard leads back to the dashboard.
const HomeTabs = ({ role }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  const allowed = screensFor(role);
  const beside = {
    tabBarPosition: 'left',
    tabBarLabelPosition: 'beside-icon',
    tabBarActiveTintColor: colors.header,
    tabBarActiveBackgroundColor: colors.onHeader,
    tabBarInactiveTintColor: colors.onHeader,
    tabBarLabelStyle: { ...LABEL, fontSize: textSize(16) },
    tabBarItemStyle: { marginBottom: 4 },
    tabBarStyle: { width: SIDE_BAR_WIDTH, minWidth: 0, paddingTop: top + BRAND_HEIGHT + 4, borderColor: colors.header },
    tabBarBackground: () => <Brand top={top} />,
  };
  const below = ({ route }) => ({
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { ...LABEL, fontSize: textSize(12, 1.15), lineHeight: textSize(16, 1.15) },
    tabBarStyle: { height: 44 + textSize(16, 1.15) + bottom, display: (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home' ? 'flex' : 'none' },
  });
  return (
    <Banners value={banners}>
      <Tabs.Navigator screenOptions={wide ? beside : below}>
        {tabs.map(({ name, path, home }) => (
          <Tabs.Screen key={name} name={name} options={{ headerShown: false, tabBarIcon: ({ color }) => <LineIcon name={path} color={color} /> }}>
            {() => <ScreenStack screens={[{ name: 'Home', component: home }, ...allowed]} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {watchers}
      <RoleWatcher role={role} />
    </Banners>
  );
};

export default HomeTabs;
