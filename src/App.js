import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Recoverable } from './components/Notices/Recoverable';
import { Toast } from './components/Notices/Toast';
import { useClock } from './hooks/useClock';
import { useWarnings } from './hooks/useWarnings';
import { Navigator } from './navigation/Navigator';
import { BOTTOM_CONTROLS } from './navigation/Tabs';
import { AppProvider, useAppState } from './providers/AppProvider';
import { DraftProvider } from './providers/DraftProvider';
import { FilterProvider } from './providers/FilterProvider';
import { OverlayProvider } from './providers/OverlayProvider';
import { TapGuardProvider } from './providers/TapGuardProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { UnopenedScreen } from './screens/unopened/UnopenedScreen';

const Page = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Content = ({ onScreen }) => {
  useClock();
  useWarnings();
  const opened = useAppState(({ data }) => data !== undefined);
  const openFailure = useAppState((state) => state.openFailure);
  if (opened) return <Navigator onScreen={onScreen} />;
  return openFailure ? <UnopenedScreen reason={openFailure} /> : null;
};

const Screens = () => {
  const [screen, setScreen] = useState();
  // Made once, so that moving the toast draws no screen again.
  const [content] = useState(
    <Recoverable>
      <FilterProvider>
        <DraftProvider>
          <OverlayProvider>
            <Content onScreen={setScreen} />
          </OverlayProvider>
        </DraftProvider>
      </FilterProvider>
    </Recoverable>,
  );
  return (
    <>
      {content}
      <Toast clearOf={BOTTOM_CONTROLS[screen] ?? {}} />
    </>
  );
};

/** `app` is from createApp. */
export const App = ({ app }) => (
  <AppProvider value={app}>
    <ThemeProvider>
      <Page>
        <SafeAreaProvider>
          <TapGuardProvider>
            <Screens />
          </TapGuardProvider>
        </SafeAreaProvider>
      </Page>
    </ThemeProvider>
  </AppProvider>
);
