import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Toast } from './components/Notices/Toast';
import { useClock } from './hooks/useClock';
import { useBillingWarning } from './hooks/useBillingWarning';
import { Navigator } from './navigation/Navigator';
import { AppProvider, useAppState } from './providers/AppProvider';
import { FilterProvider } from './providers/FilterProvider';
import { OverlayProvider } from './providers/OverlayProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { UnopenedScreen } from './screens/unopened/UnopenedScreen';

const Page = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Content = () => {
  useClock();
  useBillingWarning();
  const opened = useAppState(({ data }) => data !== undefined);
  const openFailure = useAppState((state) => state.openFailure);
  if (opened) return <Navigator />;
  return openFailure ? <UnopenedScreen reason={openFailure} /> : null;
};

/** `app` is from createApp. */
export const App = ({ app }) => (
  <AppProvider value={app}>
    <ThemeProvider>
      <Page>
        <SafeAreaProvider>
          <FilterProvider>
            <OverlayProvider>
              <Content />
            </OverlayProvider>
          </FilterProvider>
          <Toast />
        </SafeAreaProvider>
      </Page>
    </ThemeProvider>
  </AppProvider>
);
