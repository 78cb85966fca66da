import { DAY, HOUR } from '../../testing/records';
import { holdTimers, settle } from '../../testing/settle';
import { createTestPhone, entry, withHost } from '../../testing/testPhone';
import { timerById } from '../config/timers';

holdTimers();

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
  expect(await app.deleteAllData()).toEqual({ refused: 'undeleted' });
  await settle();
  expect(phone.pending().map(({ kind }) => kind)).toEqual([
    'reminder',
    'expiry',
  ]);
});

test('a return to the foreground reads the locale again', async () => {
  const { app, world } = await withHost('1d');
  const before = app.state.getState().locale;
  await app.wake();
  expect(app.state.getState().locale).toBe(before);
  world.setState({ region: 'PT' });
  await app.wake();
  expect(app.state.getState().locale.region).toBe('PT');
});

test('a failed read is reported until a read works', async () => {
  const { launch, phone, contactId } = await withHost('1w');
  const { app } = launch();
  phone.set({ reads: false });
  await app.wake();
  expect(app.state.getState().openFailure).toBe('unreadable');
  expect(app.findContact(contactId)).toBeUndefined();
  expect(phone.pending()).toHaveLength(2);
  phone.set({ reads: true });
  await app.wake();
  expect(app.state.getState().openFailure).toBeUndefined();
  expect(app.findContact(contactId).name).toBe('Host');
});

test('the notification permission is asked at the first save, and only then', async () => {
  const { app, phone, scheduler } = createTestPhone().launch();
  const request = jest.spyOn(scheduler, 'requestPermission');
  await app.wake();
  await app.addContact({ ...entry('1d'), name: '' });
  expect(request).not.toHaveBeenCalled();
  await app.addContact(entry('1d'));
  await settle();
  expect(app.state.getState().notificationPermission).toBe('granted');
  await app.addContact(entry('1d'));
  expect(request).toHaveBeenCalledTimes(1);
  phone.set({ notifications: false });
  await app.sweep();
  expect(app.state.getState().notificationPermission).toBe('denied');
});

test('an edit of the name takes the old one out of the tray and of what is pending', async () => {
  const { app, phone, world, contactId } = await withHost('1w');
  await phone.skip(5 * DAY);
  await app.editContact(contactId, { name: 'Kit' });
  await settle();
  expect(world.getState().tray).toEqual([]);
  expect(phone.pending()).toMatchObject([{ title: 'Kit has expired' }]);
});

test('once the clock is corrected, an early notice leaves the tray and is set again', async () => {
  const { app, phone, world, scheduler } = await withHost('1d');
  const [notice] = world.getState().pending;
  world.setState({ clockOffset: 2 * DAY });
  scheduler.deliverDue();
  await phone.skip(-2 * DAY);
  expect(world.getState()).toMatchObject({ tray: [], pending: [notice] });
  // Cancelling takes it from the tray and from what is pending alike.
  world.setState({ tray: [notice] });
  await app.sweep();
  expect(world.getState()).toMatchObject({ tray: [], pending: [notice] });
});

test('the Reminders switch leaves the expiry notices', async () => {
  const { app, phone } = await withHost('1w');
  await app.setRemindersEnabled(false);
  await settle();
  expect(phone.pending()).toMatchObject([{ kind: 'expiry' }]);
  expect((await phone.stored()).contacts).toMatchObject([
    {
      reminderNotificationId: null,
      expiryNotificationId: phone.pending()[0].id,
    },
  ]);
});

test('damage is reported until it is acknowledged', async () => {
  const { app, phone } = createTestPhone({ values: { events: '[' } }).launch();
  await app.setRemindersEnabled(false);
  const { unseenDamage, ...settings } = (await phone.stored()).settings;
  expect(unseenDamage).toBe(true);
  await app.acknowledgeDamage();
  expect((await phone.stored()).settings).toEqual(settings);
});

test('a Scheduler that fails leaves the permission as last known', async () => {
  const { app, scheduler } = createTestPhone().launch();
  jest.spyOn(scheduler, 'permissionStatus').mockRejectedValue(new Error('no'));
  await app.sweep();
  expect(app.state.getState()).toMatchObject({
    notificationPermission: 'undetermined',
    schedulerFailing: true,
  });
});

test('a subscriber’s launch survives a failed read', async () => {
  const { app, phone } = createTestPhone().launch();
  phone.set({ subscribed: true, reads: false });
  await app.wake();
  expect(app.state.getState().openFailure).toBe('unreadable');
});
