import { Linking, Platform } from 'react-native';
import { dialer } from './dialer';

afterEach(() => jest.resetAllMocks());

test('links hold only a + and digits', async () => {
  Linking.openURL.mockResolvedValue();
  await dialer.call('+12025550143');
  await dialer.sms('555?body=x');
  expect(Linking.openURL.mock.calls).toEqual([
    ['tel:+12025550143'],
    ['sms:555'],
  ]);
});

test('a query that is refused or rejects means no calling', async () => {
  Linking.canOpenURL
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('not in the list of schemes'));
  expect(await Promise.all([1, 2, 3].map(dialer.canCall))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a cancelled call is no failure on iOS, but a rejection is on Android', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Platform.OS = 'ios';
  await expect(dialer.call('555')).resolves.toBeUndefined();
  Platform.OS = 'android';
  await expect(dialer.call('555')).rejects.toThrow('Unable to open URL');
});
