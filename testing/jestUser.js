// Drives the real screens under Jest. e2e/browserUser.js is its twin.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { App } from '../src/App';
import { withShortcuts } from './journeys/shortcuts';
import { createTestPhone } from './testPhone';

const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

// Testing Library's own waitFor overlaps the `act` inside an async check.
const until = async (check, triesLeft = 40) => {
  try {
    await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await act(() => jest.advanceTimersByTimeAsync(50));
    await until(check, triesLeft - 1);
  }
};

export const launchJestUser = async (adapt) => {
  const testPhone = createTestPhone();
  let run;
  const start = async () => {
    run = testPhone.launch(adapt);
    render(<App app={run.app} />);
    await act(async () => {});
  };
  await start();

  const byId = (id) => screen.findByTestId(id);
  const fire = async (finding, ...event) => {
    const element = await finding;
    await act(async () => {
      fireEvent(element, ...event);
    });
  };

  return withShortcuts({
    testPhone,
    expect,
    phone: mapValues(run.phone, (_, name) => async (...args) => {
      let answer;
      await act(async () => {
        answer = await run.phone[name](...args);
      });
      return answer;
    }),
    until,
    tap: (id) => fire(byId(id), 'press'),
    async doubleTap(id) {
      const element = await byId(id);
      await act(async () => {
        for (const timestamp of [0, 150]) {
          const touch = { nativeEvent: { pageX: 9, pageY: 9, timestamp } };
          fireEvent.press(element, touch);
        }
      });
    },
    press: (name) =>
      fire(
        screen.findAllByRole('button', { name }).then(([first]) => first),
        'press',
      ),
    tapOutside: () =>
      fire(
        screen
          .getAllByTestId('backdrop', { includeHiddenElements: true })
          .at(-1),
        'press',
      ),
    type: (id, text) => fire(byId(id), 'changeText', text),
    submit: (id) => fire(byId(id), 'submitEditing'),
    back: () =>
      fire(byId('contact-detail'), 'dismissed', {
        nativeEvent: { dismissCount: 1 },
      }),
    value: async (id) => (await byId(id)).props.value,
    isDisabled: async (id) =>
      (await byId(id)).props.accessibilityState.disabled === true,
    isChecked: async (id) => (await byId(id)).props.accessibilityState.checked,
    countText: async (text) => screen.queryAllByText(text).length,
    texts: async (id) => screen.queryAllByTestId(id).map(textOf),
    async restart() {
      screen.unmount();
      await start();
    },
  });
};
