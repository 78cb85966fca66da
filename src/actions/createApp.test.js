import { DAY, HOUR } from '../../testing/records';
import { settle } from '../../testing/settle';
import { createTestPhone } from '../../testing/testPhone';
import { timerById } from '../config/timers';

const START = Date.UTC(2027, 0, 6);
const never = () => new Promise(() => {});
const entry = (timer) => ({
  name: 'Host',
  phone: '5550100',
  labelId: null,
  timer: timerById(timer),
});

const withHost = async (timer, adapt) => {
  const testPhone = createTestPhone({ now: () => START });
  const run = testPhone.launch(adapt);
  const { contact } = await run.app.addContact(entry(timer));
  await run.app.sweep();
  return { ...testPhone, ...run, contactId: contact.id };
};

test('the background task archives once, dated at the expiry', async () => {
  const { world, launch } = await withHost('1h');
  world.setState({ clockOffset: 3 * DAY });
  const { scheduler, phone } = launch();
  await Promise.all([
    scheduler.runBackgroundTask(),
    scheduler.runBackgroundTask(),
  ]);
  const { contacts, events } = await phone.stored();
  const at = '2027-01-06T01:00:00.000Z';
  expect(contacts).toMatchObject([
    { status: 'archived', archivedAt: at, expiryNotificationId: null },
  ]);
  expect(events).toMatchObject([{ type: 'created' }, { type: 'archived', at }]);
});

test('Extend 1 week works on a closed app, with no screen', async () => {
  const { phone, launch } = await withHost('1w');
  const [reminder] = phone.pending();
  await phone.skip(4 * DAY);
  const closed = launch();
  await closed.phone.tap(reminder.id, 'extend');
  expect(closed.phone.pending().map(({ fireAt }) => fireAt)).toEqual([
    '2027-01-14T00:00:00.000Z',
    '2027-01-17T00:00:00.000Z',
  ]);
});

test.each([
  ['extending', (app, id) => app.renewContact(id, timerById('1w'))],
  ['archiving', (app, id) => app.archiveContact(id)],
  ['deleting', (app, id) => app.deleteContact(id)],
])('%s clears the tray', async (_, act) => {
  const { app, phone, world, contactId } = await withHost('1w');
  await phone.skip(5 * DAY);
  expect(world.getState().tray).toHaveLength(1);
  await act(app, contactId);
  await app.sweep();
  expect(world.getState().tray).toEqual([]);
});

test('notifications are set again at launch and in a new zone, and only then', async () => {
  const { launch, world } = await withHost('1w');
  const { app, scheduler } = launch();
  const schedule = jest.spyOn(scheduler, 'schedule');
  const setByNextPass = async () => {
    schedule.mockClear();
    await app.sweep();
    return schedule.mock.calls.length;
  };
  expect([await setByNextPass(), await setByNextPass()]).toEqual([2, 0]);
  world.setState({ timeZone: 'Asia/Tokyo' });
  expect(await setByNextPass()).toBe(2);
});

test('a Scheduler that hangs does not hold up a save', async () => {
  const { app, phone } = createTestPhone().launch(({ scheduler }) => ({
    scheduler: { ...scheduler, list: never, requestPermission: never },
  }));
  await app.addContact(entry('1d'));
  await app.addContact(entry('1d'));
  expect((await phone.stored()).contacts).toHaveLength(2);
});

test('contacts expire even while nothing can be written', async () => {
  const { app, phone } = await withHost('1h');
  phone.set({ writes: false });
  await phone.skip(HOUR);
  expect(app.state.getState().data.contacts[0].status).toBe('archived');
});

test('data from a newer version is never written to or cleared', async () => {
  const values = { settings: '{"formatVersion":2}' };
  const { launch, storage } = createTestPhone({ values });
  const { app } = launch();
  await app.wake();
  expect(await app.addContact(entry('1d'))).toMatchObject({
    refused: 'newer-format',
  });
  expect(await app.deleteAllData()).toEqual({ refused: 'newer-format' });
  expect(Object.fromEntries(storage.values)).toEqual(values);
});

test('a call is stored before the dialer opens', async () => {
  let storedAtDial;
  const run = await withHost('1d', ({ dialer }) => ({
    dialer: {
      ...dialer,
      call: async () => (storedAtDial = run.storage.values.get('contacts')),
    },
  }));
  await run.app.call(run.contactId);
  expect(JSON.parse(storedAtDial)[0].callCount).toBe(1);
});

test('a failed address book save changes nothing', async () => {
  const { app, phone, contactId } = await withHost(
    '1d',
    ({ deviceContacts }) => ({
      deviceContacts: {
        ...deviceContacts,
        create: () => Promise.reject(new Error('no')),
      },
    }),
  );
  const before = await phone.stored();
  expect(await app.saveToPhone(contactId)).toEqual({
    refused: 'address-book-failed',
  });
  expect(await phone.stored()).toEqual(before);
});

test('retrying after a failed write makes no twin in the address book', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ writes: false });
  expect(await app.saveToPhone(contactId)).toEqual({
    refused: 'saved-unrecorded',
  });
  phone.set({ writes: true });
  await app.saveToPhone(contactId);
  expect(phone.addressBook()).toHaveLength(1);
  expect((await phone.stored()).contacts[0].deviceContactId).toBe(
    'address-book-1',
  );
});

test('a lapse ends premium, dates the check and removes nothing', async () => {
  const { app, phone, world, contactId } = await withHost('1m');
  await app.buyPremium();
  world.setState({ subscribed: false });
  await phone.skip(DAY);
  expect(await phone.stored()).toMatchObject({
    contacts: [{ status: 'active' }],
    settings: {
      premiumActive: false,
      premiumCheckedAt: '2027-01-07T00:00:00.000Z',
    },
  });
  const custom = { id: '9d', add: { days: 9 }, custom: true };
  expect(await app.renewContact(contactId, custom)).toMatchObject({
    refused: 'premium-only',
  });
});

test('even a failed Delete all brings the notifications up to date', async () => {
  const { app, phone, world } = await withHost('1w');
  await phone.skip(5 * DAY);
  world.setState({ clockOffset: 0, writes: false });
  expect(await app.deleteAllData()).toEqual({ refused: 'unwritable' });
  await settle();
  expect(phone.pending().map(({ kind }) => kind)).toEqual([
    'reminder',
    'expiry',
  ]);
});

test('deleting all data removes the keys, but not a subscription', async () => {
  const { app, storage, phone } = await withHost('1w');
  await app.deleteAllData();
  expect(storage.values.size).toBe(0);
  await app.buyPremium();
  await app.deleteAllData();
  expect((await phone.stored()).settings.premiumActive).toBe(true);
});
