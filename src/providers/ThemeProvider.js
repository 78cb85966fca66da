import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as StyledTheme } from 'styled-components/native';
import { darkTheme, lightTheme } from '../config/theme';

export const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <StyledTheme theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </StyledTheme>
  );
};
