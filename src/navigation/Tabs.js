import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../components/Buttons/Touchable';
import { Icon } from '../components/Icons/Icon';
import { Recoverable } from '../components/Notices/Recoverable';
import { TEXT_SIZES } from '../config/theme';
import { ADD_BUTTON_REACH } from '../screens/list/AddButton';
import { ListScreen } from '../screens/list/ListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator();

export const HEADER = {
  headerTitleAlign: 'left',
  headerTitleStyle: { fontSize: TEXT_SIZES.header, fontWeight: '700' },
  headerShadowVisible: false,
};

/** A screen that fails leaves Back and the tabs working. */
export const screenLayout = ({ route, children }) => (
  <Recoverable resetKeys={[route.params]}>{children}</Recoverable>
);

// The library's own button would act on the second half of a double tap.
const renderTabButton = ({
  href,
  android_ripple,
  hoverEffect,
  pressOpacity,
  ...props
}) => <Touchable toggles {...props} />;

const TAB_BAR_HEIGHT = 68;

/** The fixed controls at the bottom of each screen, which no toast covers. */
export const BOTTOM_CONTROLS = {
  Active: { tabBar: TAB_BAR_HEIGHT, addButton: ADD_BUTTON_REACH },
  Archive: { tabBar: TAB_BAR_HEIGHT },
  Settings: { tabBar: TAB_BAR_HEIGHT },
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
      screenLayout={screenLayout}
      screenOptions={{
        ...HEADER,
        tabBarButton: renderTabButton,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: TEXT_SIZES.tab, fontWeight: '500' },
        tabBarItemStyle: { paddingTop: 3 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {SCREENS.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
};
