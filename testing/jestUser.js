// The real screens on a simulated phone, under Jest. e2e/browserUser.js is its twin.
import { render, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { App } from '../src/App';
import { jestDriver, step } from './jestDriver';
import { withShortcuts } from './journeys/shortcuts';
import { createTestPhone } from './testPhone';

export const launchJestUser = async (adapt) => {
  const testPhone = createTestPhone();
  let run;
  const start = async () => {
    run = testPhone.launch(adapt);
    render(<App app={run.app} />);
    await step(() => {});
  };
  await start();

  return withShortcuts({
    ...jestDriver,
    testPhone,
    phone: mapValues(
      run.phone,
      (_, name) =>
        (...args) =>
          step(() => run.phone[name](...args)),
    ),
    async restart() {
      screen.unmount();
      await start();
    },
  });
};

export const testJourneys = (journeys) => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
  test.each(journeys)('%s', async (_, run) => run(await launchJestUser()));
};
