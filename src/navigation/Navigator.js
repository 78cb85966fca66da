import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useNotificationTaps } from '../commands/useNotificationTaps';
import { IconButton } from '../components/Buttons/IconButton';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { HEADER, screenLayout, Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// The system's own Back button would act on the second half of a double tap.
const detailOptions = ({ navigation }) => ({
  title: 'Contact',
  headerBackVisible: false,
  headerLeft: () => (
    <IconButton
      icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
      label="Go back"
      tone="text"
      onPress={navigation.goBack}
    />
  ),
});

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
          options={detailOptions}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
