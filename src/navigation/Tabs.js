import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon } from '../components/Icons/Icon';
import { TEXT_SIZES } from '../config/theme';
import { ListScreen } from '../screens/list/ListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator();

export const HEADER = {
  headerTitleAlign: 'left',
  headerTitleStyle: { fontSize: TEXT_SIZES.header, fontWeight: '700' },
  headerShadowVisible: false,
};

const SCREENS = [
  ['Active', ListScreen, 'account-clock', 'account-clock-outline'],
  ['Archive', ListScreen, 'archive', 'archive-outline'],
  ['Settings', SettingsScreen, 'cog', 'cog-outline'],
].map(([name, component, filled, outlined]) => ({
  name,
  component,
  options: {
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? filled : outlined}
        tone={focused ? 'accent' : 'muted'}
      />
    ),
  },
}));

export const Tabs = () => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: TEXT_SIZES.caption, fontWeight: '500' },
        tabBarItemStyle: { paddingTop: 3 },
        tabBarStyle: { height: 68 + bottom },
      }}
    >
      {SCREENS.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
};
