import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import { launchJestUser } from '../../../testing/jestUser';
import { contactRecord, DAY } from '../../../testing/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the list ends where the keyboard starts', async () => {
  const user = await launchJestUser();
  await user.startWith({ contacts: [contactRecord('Mira')] });
  const [avoider] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .filter((view) => view.findAllByProps({ testID: 'contact-list' }).length);
  const [view] = avoider.findAll(({ type }) => typeof type === 'string');
  const header = avoider.props.keyboardVerticalOffset;
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  await act(async () => {
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 344 },
    });
  });
  const { paddingBottom } = StyleSheet.flatten(view.props.style);
  expect(header).toBeGreaterThan(0);
  expect(header + layout.height - paddingBottom).toBe(500);
});

test('labels in use come first, and typing does not reorder them', async () => {
  const user = await launchJestUser();
  await user.startWith({
    contacts: [
      contactRecord('Ann', { labelId: 'gig' }),
      contactRecord('Bob', { labelId: 'events' }),
      contactRecord('Cy'),
      contactRecord('Old', { labelId: 'travel', left: -DAY }),
    ],
  });
  const order = () =>
    screen
      .getAllByTestId(/^filter-/)
      .map(({ props }) => props.testID.slice(7))
      .join(' ');
  expect(order()).toBe('all events gig none dating services travel');
  await user.type('search-input', 'ann');
  expect(order()).toBe('all events gig none dating services travel');
  await user.tap('tab-archive');
  expect(order()).toBe('all travel dating services events gig');
});

test('after a flight west, a card is under its new month', async () => {
  const user = await launchJestUser();
  const now = Date.UTC(2026, 2, 2, 1);
  await user.startWith({
    contacts: [
      contactRecord('Host', { now, left: -DAY }),
      contactRecord('Kit', { now, left: -1 }),
    ],
  });
  await user.tap('tab-archive');
  await user.seeList('list-heading', 'March 2026');
  const flyTo = async (timeZone) => {
    setTimeZone(timeZone);
    await user.phone.set({ timeZone });
    await user.phone.skip(0);
  };
  await flyTo('America/New_York');
  await user.seeList('list-heading', 'March 2026', 'February 2026');
  await flyTo('UTC');
  await user.seeList('list-heading', 'March 2026');
});

test('matches are drawn before close matches', async () => {
  const user = await launchJestUser();
  await user.startWith({
    contacts: ['Erika Lund', 'Eric Stone'].map((name) => contactRecord(name)),
  });
  await user.type('search-input', 'erik');
  expect(await user.texts('contact-row')).toHaveLength(1);
  expect(await user.texts('suggestion-row')).toEqual([]);
  await user.seeList('suggestion-row', 'Eric Stone');

  // The last ones stay until the next are ready, unless they now match.
  await user.type('search-input', 'eric');
  expect(await user.texts('suggestion-row')).toEqual([]);
  await user.seeList('suggestion-row', 'Erika Lund');
  await user.type('search-input', 'erica');
  expect(await user.texts('suggestion-row')).toHaveLength(1);
  await user.seeList('suggestion-row', 'Erika Lund', 'Eric Stone');
});
