import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { useNotificationTaps } from '../commands/useNotificationTaps';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { HEADER, screenLayout, Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const toNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
});

/** `onScreen` is told the name of each screen that comes to the front. */
export const Navigator = ({ onScreen }) => {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useNotificationTaps(navigation, ready);
  const reportScreen = () => onScreen(navigation.getCurrentRoute().name);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useMemo(() => toNavigationTheme(theme), [theme])}
      onReady={() => {
        setReady(true);
        reportScreen();
      }}
      onStateChange={reportScreen}
    >
      <Stack.Navigator screenOptions={HEADER} screenLayout={screenLayout}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerShown: false, title: 'Contacts' }}
        />
        <Stack.Screen
          name="Detail"
          component={DetailScreen}
          options={{
            title: 'Contact',
            headerBackButtonDisplayMode: 'minimal',
            headerTintColor: theme.colors.text,
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
