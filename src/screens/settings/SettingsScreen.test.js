import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { version } from '../../../package.json';
import { launchJestUser } from '../../../testing/jestUser';
import { contactRecords } from '../../../testing/records';
import { createBilling } from '../../services/billing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const notOnSale = () => ({ billing: createBilling(undefined, {}) });

const openSettings = async (adapt) => {
  const user = await launchJestUser(adapt);
  await user.tap('tab-settings');
  return user;
};

test('the Reminders row flips a real Switch, above the version', async () => {
  const user = await openSettings();
  await user.tap('reminders-switch');
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  expect(await user.isChecked('reminders-switch')).toBe(false);
  await user.see(`v${version}`);
});

test('the privacy policy is linked even with nothing on sale', async () => {
  const openLink = jest.fn();
  await openSettings(({ device }) => ({
    ...notOnSale(),
    device: { ...device, openLink },
  }));
  fireEvent.press(screen.getByRole('link', { name: /Privacy policy/ }));
  expect(openLink.mock.calls).toEqual([['https://privacy.example']]);
});

test('with no privacy policy there is no link', async () => {
  const user = await openSettings(() => ({ privacyUrl: '' }));
  await user.see('Delete all data');
  await user.seeNo('Privacy policy');
});

test('with nothing on sale, nothing offers premium', async () => {
  const user = await openSettings(notOnSale);
  await user.see('0 of 25 active contacts');
  await user.seeNo(/Buy|Restore purchases|Premium|Free/);
  await user.startWith({ contacts: contactRecords(25) });
  await user.fillIn('Host', '5550100');
  await user.tap('save-contact');
  await user.see(/Archive one to make room\.$/);
  await user.seeNo(/Buy|Upgrade|Premium/);
});
