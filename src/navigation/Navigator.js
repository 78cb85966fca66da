import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { HEADER, Tabs } from './Tabs';
import { useNotificationTaps } from './useNotificationTaps';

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

export const Navigator = () => {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useNotificationTaps(navigation, ready);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useMemo(() => toNavigationTheme(theme), [theme])}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={HEADER}>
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
