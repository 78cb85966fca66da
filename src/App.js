import { memo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { OverlayStack } from './components/Modals/OverlayStack';
import { Notices } from './components/Notices/Notices';
import { Recoverable } from './components/Notices/Recoverable';
import { useBillingWarning } from './hooks/useBillingWarning';
import { useClock } from './hooks/useClock';
import { Navigator } from './navigation/Navigator';
import { BOTTOM_CONTROLS } from './navigation/Tabs';
import { AppProvider, useAppState } from './providers/AppProvider';
import { createTapGuard } from './providers/doubleTap';
import { createFilters, FilterProvider } from './providers/FilterProvider';
import { OverlayProvider } from './providers/OverlayProvider';
import { createOverlays } from './providers/overlays';
import { TapGuardProvider } from './providers/TapGuardProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { UnopenedScreen } from './screens/unopened/UnopenedScreen';

const Page = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Screens = memo(function Screens({ onScreen }) {
  useClock();
  useBillingWarning();
  const opened = useAppState(({ data }) => data !== undefined);
  return opened ? <Navigator onScreen={onScreen} /> : <UnopenedScreen />;
});

const Content = () => {
  const [screen, setScreen] = useState();
  return (
    <Page>
      <SafeAreaProvider>
        <OverlayStack>
          <Recoverable>
            <Screens onScreen={setScreen} />
          </Recoverable>
        </OverlayStack>
        <Notices clearOf={BOTTOM_CONTROLS[screen] ?? {}} />
      </SafeAreaProvider>
    </Page>
  );
};

/** `app` is from createApp. */
export const App = ({ app }) => {
  const [tapGuard] = useState(createTapGuard);
  const [filters] = useState(() => createFilters(app));
  const [overlays] = useState(createOverlays);
  return (
    <AppProvider value={app}>
      <ThemeProvider>
        <TapGuardProvider value={tapGuard}>
          <FilterProvider value={filters}>
            <OverlayProvider value={overlays}>
              <Content />
            </OverlayProvider>
          </FilterProvider>
        </TapGuardProvider>
      </ThemeProvider>
    </AppProvider>
  );
};
