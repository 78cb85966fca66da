// Drives whatever Testing Library has rendered. After every step it checks the
// screen as a screen reader would meet it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { screenReaderFaults } from './screenReader';

const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Runs `work` and all that follows from it, and resolves to its answer. */
export const step = async (work) => {
  let answer;
  await act(async () => {
    answer = await work();
  });
  expect(
    screenReaderFaults(screen.isDetached ? null : screen.toJSON()),
  ).toEqual([]);
  return answer;
};

// Testing Library's own waitFor overlaps the `act` inside an async check.
const until = async (check, triesLeft = 40) => {
  try {
    return await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await step(() => jest.advanceTimersByTimeAsync(50));
    return until(check, triesLeft - 1);
  }
};

const byId = (id) => until(() => screen.getByTestId(id));
const byRole = (role, name) =>
  until(() => screen.getAllByRole(role, { name })[0]);

const fire = async (finding, ...event) => {
  const element = await finding;
  await step(() => {
    fireEvent(element, ...event);
  });
};

export const jestDriver = {
  expect,
  until,
  tap: (id) => fire(byId(id), 'press'),
  async doubleTap(id) {
    const element = await byId(id);
    await step(() => {
      for (const timestamp of [0, 150]) {
        const touch = { nativeEvent: { pageX: 9, pageY: 9, timestamp } };
        fireEvent.press(element, touch);
      }
    });
  },
  press: (name) => fire(byRole('button', name), 'press'),
  follow: (name) => fire(byRole('link', name), 'press'),
  tapOutside: () =>
    fire(
      screen.getAllByTestId('backdrop', { includeHiddenElements: true }).at(-1),
      'press',
    ),
  /** VoiceOver's gesture, which rises from the element that has its focus. */
  escape: () => fire(byRole('heading'), 'accessibilityEscape'),
  type: (id, text) => fire(byId(id), 'changeText', text),
  submit: (id) => fire(byId(id), 'submitEditing'),
  back: () => fire(byRole('button', 'Go back'), 'press'),
  value: async (id) => (await byId(id)).props.value,
  isDisabled: async (id) =>
    (await byId(id)).props.accessibilityState.disabled === true,
  isEditable: async (id) => !(await byId(id)).props.readOnly,
  isBusy: async (id) => (await byId(id)).props.accessibilityState.busy === true,
  wait: (ms) => step(() => jest.advanceTimersByTimeAsync(ms)),
  isChecked: async (id) => (await byId(id)).props.accessibilityState.checked,
  countText: async (text) => screen.queryAllByText(text).length,
  texts: async (id) => screen.queryAllByTestId(id).map(textOf),
};
