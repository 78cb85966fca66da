import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { withHost } from '../../testing/testPhone';
import { LOG_PATIENCE_MS } from '../config/deadlines';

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
  expect(await reaching).toEqual({});
  expect(phone.dialed()).toEqual([{ kind, number: '5550100' }]);
  expect((await phone.stored()).contacts[0][counter]).toBe(1);
});

test('a write that hangs holds up a call for a second, and is reported', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ writesAnswer: false });
  const calling = app.call(contactId);
  await settle();
  await jest.advanceTimersByTimeAsync(LOG_PATIENCE_MS);
  await settle();
  expect(phone.dialed()).toHaveLength(1);
  expect(await passTime(calling)).toEqual({ refused: 'storage-silent' });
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
  ['create', () => new Promise(() => {}), 'address-book-silent'],
])('a failure of %s changes nothing (%#)', async (name, failure, refused) => {
  const { app, phone, deviceContacts, contactId } = await withHost('1d');
  const before = await phone.stored();
  jest.spyOn(deviceContacts, name).mockImplementationOnce(failure);
  expect(await passTime(app.saveToPhone(contactId))).toEqual({ refused });
  expect(await phone.stored()).toEqual(before);
  expect(await app.saveToPhone(contactId)).toEqual({});
});

test.each([
  ['writes', 'saved-unrecorded'],
  ['addressBookAnswers', 'address-book-silent'],
])('a retry once %s is back makes no twin', async (name, refused) => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ [name]: false });
  expect(await passTime(app.saveToPhone(contactId))).toEqual({ refused });
  phone.set({ [name]: true });
  await settle();
  await app.saveToPhone(contactId);
  expect(phone.addressBook()).toHaveLength(1);
  expect((await phone.stored()).contacts[0].deviceContactId).toBe(
    'address-book-1',
  );
});

test('a retry with a new number makes a new entry', async () => {
  const { app, phone, contactId } = await withHost('1d');
  phone.set({ writes: false });
  await app.saveToPhone(contactId);
  phone.set({ writes: true });
  await app.editContact(contactId, { phone: '5550101' });
  await app.saveToPhone(contactId);
  expect(phone.addressBook()).toHaveLength(2);
});
