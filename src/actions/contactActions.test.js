import { DAY } from '../../testing/records';
import { settle } from '../../testing/settle';
import { entry, withHost } from '../../testing/testPhone';
import { timerById } from '../config/timers';

const week = timerById('1w');

test('what is typed is cleaned before it is stored', async () => {
  const { app } = await withHost('1d');
  expect(
    await app.addContact({ ...entry('1d'), name: ' Kit ', phone: '555-0101' }),
  ).toMatchObject({
    was: undefined,
    contact: { name: 'Kit', phone: '5550101' },
  });
});

test.each([{ name: ' ' }, { phone: '12' }])(
  '%j is refused everywhere',
  async (typed) => {
    const { app, contactId } = await withHost('1d');
    expect([
      await app.addContact({ ...entry('1d'), ...typed }),
      await app.editContact(contactId, typed),
      await app.renewContact(contactId, week, typed),
    ]).toEqual(Array(3).fill({ refused: 'invalid' }));
  },
);

test('a restore takes its edits along, in one write or not at all', async () => {
  const { app, phone, storage, contactId } = await withHost('1d');
  await phone.skip(DAY);
  const custom = { ...week, custom: true };
  await app.renewContact(contactId, custom, { name: 'Kit' });
  const write = jest.spyOn(storage, 'setMany');
  expect(
    await app.renewContact(contactId, week, { name: 'Kit' }),
  ).toMatchObject({
    was: { name: 'Host', status: 'archived' },
    contact: { name: 'Kit', phone: '5550100', status: 'active' },
  });
  expect(write).toHaveBeenCalledTimes(1);
});

test('undoing an archive brings back the old expiry and its notifications', async () => {
  const { app, phone, contactId } = await withHost('1w');
  const pending = phone.pending();
  const { was } = await app.archiveContact(contactId);
  await phone.skip(DAY);
  expect(phone.pending()).toEqual([]);
  await app.restoreAsBefore(contactId);
  await settle();
  expect((await phone.stored()).contacts).toEqual([was]);
  expect(phone.pending()).toEqual(pending);
});

test('a failed write changes nothing, and a failed delete says so', async () => {
  const { app, phone, contactId } = await withHost('1d');
  const before = app.state.getState().data;
  phone.set({ writes: false });
  expect(await app.archiveContact(contactId)).toEqual({
    refused: 'unwritable',
  });
  expect(await app.deleteContact(contactId)).toEqual({ refused: 'undeleted' });
  expect(app.state.getState().data).toBe(before);
});

test('a write that lands but reports failure is taken back', async () => {
  const { app, phone, storage, contactId } = await withHost('1d');
  const { setMany } = storage;
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce((entries) =>
      setMany(entries).then(() => Promise.reject(new Error('lost'))),
    );
  expect(await app.deleteContact(contactId)).toEqual({ refused: 'undeleted' });
  await settle();
  expect((await phone.stored()).contacts).toHaveLength(1);
});

test('a fault in the app is thrown, and the next action works', async () => {
  const { app, contactId } = await withHost('1d');
  await expect(app.renewContact(contactId)).rejects.toThrow(TypeError);
  expect(await app.renewContact(contactId, week)).toHaveProperty('contact');
});
