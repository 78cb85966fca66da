import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { launchJestUser } from '../testing/jestUser';
import { contactRecord, HOUR } from '../testing/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Android reads a live region. iOS has none, and is told what to say. */
const expectSpoken = (text) => {
  if (Platform.OS === 'ios') {
    const [said] =
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall;
    expect(said).toMatch(text);
    return;
  }
  let view = screen.getByText(text);
  while (view && !view.props.accessibilityLiveRegion) view = view.parent;
  expect(view?.props.accessibilityLiveRegion).toBe('polite');
};

test('Save and Cancel are in no scroll view, where a press could be cancelled', async () => {
  const user = await launchJestUser();
  await user.tap('add-contact');
  const scrolls = (view) =>
    Boolean(view) && (view.type === 'RCTScrollView' || scrolls(view.parent));
  expect(scrolls(screen.getByTestId('name-input'))).toBe(true);
  expect(scrolls(screen.getByTestId('save-contact'))).toBe(false);
  expect(scrolls(screen.getByLabelText('Cancel'))).toBe(false);
});

test('the title row does not drag, and only its text stops growing', async () => {
  const user = await launchJestUser();
  await user.tap('add-contact');
  const { props } = screen.UNSAFE_getByType(BottomSheet.type);
  expect(props.enableHandlePanningGesture).toBe(false);
  expect(
    ['New contact', 'Save', 'Name', '1 week'].map(
      (text) => screen.getByText(text).props.maxFontSizeMultiplier,
    ),
  ).toEqual([1.3, 1.3, undefined, undefined]);
});

test('a slow button shows a spinner, and only while it is slow', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100');
  await user.openRow('Host');
  await user.phone.set({ dialerAnswers: false });
  await user.tap('detail-call');
  await user.wait(600);
  expect(screen.queryAllByLabelText('Working')).toHaveLength(1);
  await user.phone.set({ dialerAnswers: true });
  expect(screen.queryAllByLabelText('Working')).toHaveLength(0);
});

test('a screen reader hears that a tab is one', async () => {
  await launchJestUser();
  const [role, name] =
    Platform.OS === 'ios'
      ? ['button', 'Archive, tab, 2 of 3']
      : ['tab', 'Archive'];
  expect(screen.getByRole(role, { name }).props.testID).toBe('tab-archive');
});

test('the pad for custom days has a Done key, which on iOS only puts it away', async () => {
  const user = await launchJestUser();
  await user.startWith({
    contacts: [contactRecord('Host')],
    settings: { premiumActive: true },
  });
  await user.openRow('Host');
  await user.tap('detail-extend');
  await user.type('custom-days', '45');
  expect(screen.getByTestId('custom-days').props.enterKeyHint).toBe('done');
  await user.submit('custom-days');
  expect((await user.phone.stored()).events).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1,
  );
});

test('a row offers its swipe actions to screen readers', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100');
  const row = screen.getByRole('button', { name: /^Host,/ });
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Call',
    'Message',
    'Archive now',
  ]);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'archive' },
    }),
  );
  await user.see('No temporary contacts yet');
});

test('a screen reader hears the result count', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100');
  await user.type('search-input', 'ho');
  expectSpoken('1 result');
});

test('a screen reader hears a toast, a field’s error and the duplicate warning', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100');
  expectSpoken('Host saved for 1 day');
  await user.fillIn('Twin', '555x1');
  expectSpoken(/extension/i);
  await user.type('phone-input', '5550100');
  expectSpoken(/already saved as Host/);
});

test('returning to the foreground archives what is due', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100', '1h');
  user.testPhone.world.setState({ clockOffset: HOUR });
  const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => onChange('active'));
  await user.see('No temporary contacts yet');
});

test('a refusal of the contacts permission links to system settings', async () => {
  const user = await launchJestUser();
  await user.add('Host', '5550100');
  await user.phone.set({ contacts: false });
  await user.openRow('Host');
  await user.tap('detail-save-to-phone');
  await user.press('Open system settings');
  expect(user.testPhone.world.getState().settingsOpened).toBe(true);
});
