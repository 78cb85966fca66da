import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { withHost } from '../../testing/testPhone';
import { LOG_PATIENCE_MS } from '../config/waits';

holdTimers();

test.each([
  ['call', 'call', 'callCount'],
  ['message', 'sms', 'messageCount'],
])('a %s is stored before the dialer opens', async (action, kind, counter) => {
  const { app, phone, storage, contactId } = await withHost('1d');
  const write = holdNext(storage, 'setMany');
  const reaching = app[action](contactId);
  await settle();
  expect(phone.dialed()).toEqual([]);
  await write();
  expect(await (await reaching).logging).toEqual({});
  expect(phone.dialed()).toEqual([{ kind, number: '5550100' }]);
  expect((await phone.stored()).contacts[0][counter]).toBe(1);
});

test('a write that hangs holds up a call for a second, and still counts it', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ writesAnswer: false });
  const calling = app.call(contactId);
  await settle();
  await jest.advanceTimersByTimeAsync(LOG_PATIENCE_MS);
  await settle();
  expect(phone.dialed()).toHaveLength(1);
  const { logging } = await passTime(calling);
  phone.set({ writesAnswer: true });
  expect(await logging).toEqual({});
  expect((await phone.stored()).contacts[0].callCount).toBe(1);
});

test.each([
  [{ canCall: false }, 'cannot-call'],
  [{ dialerAnswers: false }, 'dialer-failed'],
])('with %j nothing is dialled or logged', async (switches, refused) => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set(switches);
  expect(await passTime(app.call(contactId))).toEqual({ refused });
  expect(phone.dialed()).toEqual([]);
  expect((await phone.stored()).events).toHaveLength(1);
});

test('a messages app that never opens is reported', async () => {
  const { app, dialer, contactId } = await withHost('1d');
  holdNext(dialer, 'sms');
  expect(await passTime(app.message(contactId))).toEqual({
    refused: 'dialer-failed',
  });
});

test.each(['call', 'message', 'saveToPhone'])(
  '%s needs a contact',
  async (action) => {
    const { app } = await withHost('1d');
    expect(await app[action]('deleted')).toEqual({ refused: 'missing' });
  },
);

test('each save adds an entry, whose note names the label', async () => {
  const { app, phone, contactId } = await withHost('1d');
  expect(await app.saveToPhone(contactId)).toEqual({});
  await app.editContact(contactId, { labelId: 'gig' });
  await app.saveToPhone(contactId);
  const host = { name: 'Host', phone: '5550100' };
  expect(phone.addressBook()).toEqual([
    { ...host, note: 'From Temp Contacts' },
    { ...host, note: 'From Temp Contacts, label: Gig Work' },
  ]);
});

test.each([
  ['requestPermission', async () => false, 'contacts-denied'],
  ['create', () => Promise.reject(new Error('no')), 'address-book-failed'],
])('a failure of %s changes nothing (%#)', async (name, failure, refused) => {
  const { app, phone, deviceContacts, contactId } = await withHost('1d');
  const before = await phone.stored();
  jest.spyOn(deviceContacts, name).mockImplementationOnce(failure);
  expect(await passTime(app.saveToPhone(contactId))).toEqual({ refused });
  expect(await phone.stored()).toEqual(before);
  expect(await app.saveToPhone(contactId)).toEqual({});
});

test('a slow address book is waited for, joined, and recorded when it answers', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ addressBookAnswers: false });
  const first = app.saveToPhone(contactId);
  await passTime();
  expect(app.state.getState().slowCalls).toEqual([{ part: 'addressBook' }]);
  const second = app.saveToPhone(contactId);
  phone.set({ addressBookAnswers: true });
  expect(await Promise.all([first, second])).toEqual([{}, { joined: true }]);
  expect(phone.addressBook()).toHaveLength(1);
  expect(app.state.getState().slowCalls).toEqual([]);
  expect((await phone.stored()).events).toMatchObject([
    {},
    { type: 'saved_to_phone' },
  ]);
});

test('a late entry for a deleted contact records nothing', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ addressBookAnswers: false });
  const saving = app.saveToPhone(contactId);
  await app.deleteContact(contactId);
  phone.set({ addressBookAnswers: true });
  expect(await saving).toEqual({});
  expect(await phone.stored()).toMatchObject({ contacts: [], events: [] });
});

const withUnrecordedEntry = async () => {
  const run = await withHost('1d');
  run.phone.set({ writes: false });
  expect(await run.app.saveToPhone(run.contactId)).toEqual({
    refused: 'saved-unrecorded',
  });
  run.phone.set({ writes: true });
  return run;
};

const asksFirst = ({ app, contactId }) =>
  app.wouldSaveTwice(app.findContact(contactId));

test.each([{}, { phone: '5550101' }])(
  'after a failed write and the edit %j, saving again is asked about',
  async (edits) => {
    const run = await withUnrecordedEntry();
    await run.app.editContact(run.contactId, edits);
    expect(asksFirst(run)).toBe(true);
    await run.app.saveToPhone(run.contactId);
    expect(run.phone.addressBook()).toMatchObject([{}, edits]);
  },
);

test('joining a second save that is under way is not asked about again', async () => {
  const run = await withHost('1d');
  expect(asksFirst(run)).toBe(false);
  await run.app.saveToPhone(run.contactId);
  run.app.saveToPhone(run.contactId);
  expect(asksFirst(run)).toBe(false);
});
