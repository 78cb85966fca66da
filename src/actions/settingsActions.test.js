import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { withHost } from '../../testing/testPhone';
import { emptyData } from '../db/format';

holdTimers();

const fail = () => Promise.reject(new Error('failed'));

test('deleting all data removes the keys, but not a subscription', async () => {
  const { app, storage, phone } = await withHost('1w');
  await app.wake();
  expect(await app.deleteAllData()).toEqual({});
  expect(storage.values.size).toBe(0);
  expect(app.state.getState().data).toEqual(emptyData());
  await app.buyPremium();
  await app.deleteAllData();
  expect([...storage.values.keys()]).toEqual(['settings']);
  expect((await phone.stored()).settings).toMatchObject({
    premiumActive: true,
    premiumCheckedAt: '2027-01-06T00:00:00.000Z',
  });
});

test.each([
  ['setMany', { refused: 'undeleted' }, 1],
  ['removeMany', {}, 0],
])(
  'if %s fails, premium stays and the result is true',
  async (call, result, left) => {
    const { app, storage, phone } = await withHost('1w');
    await app.buyPremium();
    jest.spyOn(storage, call).mockImplementation(fail);
    expect(await app.deleteAllData()).toEqual(result);
    const { contacts, settings } = await phone.stored();
    expect(contacts).toHaveLength(left);
    expect(settings.premiumActive).toBe(true);
    expect(settings.unseenDamage).toBeUndefined();
  },
);

test.each([
  [true, 0],
  [false, 2],
])(
  'with no list from the Scheduler and writes %s, %i stay pending',
  async (writes, count) => {
    const { app, phone, scheduler } = await withHost('1w');
    jest
      .spyOn(scheduler, 'list')
      .mockImplementation(() => new Promise(() => {}));
    app.sweep();
    phone.set({ writes });
    await app.deleteAllData();
    await settle();
    expect(phone.pending()).toHaveLength(count);
  },
);

test('a reminder that is set late does not outlive Delete all', async () => {
  const { app, phone, scheduler, contactId } = await withHost('1w');
  const set = holdNext(scheduler, 'schedule');
  await passTime(app.editContact(contactId, { name: 'Kit' }));
  await passTime(app.deleteAllData());
  await set();
  expect(phone.pending()).toEqual([]);
});
