// Slow is not failed: the queue waits, and tells the true result.
import { DAY, HOUR, iso, MINUTE } from '../../testing/records';
import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { entry, START, withHost } from '../../testing/testPhone';
import { timerById } from '../config/timers';

holdTimers();

const storedNames = async (phone) =>
  (await phone.stored()).contacts.map(({ name }) => name);
const shown = (app) => app.state.getState().data.contacts;

/** Makes each call of `storage[name]` take eleven seconds. */
const slowDown = (storage, name) => {
  const call = storage[name];
  return jest.spyOn(storage, name).mockImplementation(async (given) => {
    await new Promise((resolve) => setTimeout(resolve, 11_000));
    return call(given);
  });
};

test('writes that are always slow are each made once, in order', async () => {
  const { app, phone, storage } = await withHost('1d');
  const write = slowDown(storage, 'setMany');
  const adding = ['Kit', 'Noor'].map((name) =>
    app.addContact({ ...entry('1d'), name }),
  );
  await settle();
  expect(write).toHaveBeenCalledTimes(1);
  expect(shown(app)).toHaveLength(1);
  await passTime(Promise.all(adding));
  expect(write).toHaveBeenCalledTimes(2);
  expect(await storedNames(phone)).toEqual(['Host', 'Kit', 'Noor']);
  expect(storage.values.size).toBe(4);
});

test('a read that is always slow opens the app', async () => {
  const { launch, storage } = await withHost('1d');
  const read = slowDown(storage, 'getMany');
  const { app } = launch();
  await passTime(app.wake());
  expect(shown(app)).toHaveLength(1);
  expect(read).toHaveBeenCalledTimes(1);
});

test.each(['getAllKeys', 'getMany'])(
  'when %s hangs, another read opens the app, and the late one changes nothing',
  async (name) => {
    const { launch, storage, phone } = await withHost('1d');
    const { app } = launch();
    const answerFirst = holdNext(storage, name);
    const adding = app.addContact({ ...entry('1d'), name: 'Kit' });
    await passTime();
    expect(app.state.getState()).toMatchObject({
      data: undefined,
      openFailure: undefined,
      slowCalls: [{ part: 'storage' }],
    });
    await app.readAgain();
    expect(await adding).toHaveProperty('contact');
    const { data } = app.state.getState();
    await answerFirst();
    expect(app.state.getState().data).toBe(data);
    expect(await storedNames(phone)).toEqual(['Host', 'Kit']);
  },
);

test('a slow read still opens the app after a second one has failed', async () => {
  const { launch, storage, phone } = await withHost('1d');
  const { app } = launch();
  const answerFirst = holdNext(storage, 'getMany');
  app.sweep();
  await settle();
  phone.set({ reads: false });
  await app.readAgain();
  expect(app.state.getState().openFailure).toBe('unreadable');
  await answerFirst();
  expect(app.state.getState().openFailure).toBeUndefined();
  expect(shown(app)).toHaveLength(1);
});

test('a queued change is dated and judged at its tap', async () => {
  const { app, phone, contactId } = await withHost('1h');
  phone.set({ writesAnswer: false });
  app.setRemindersEnabled(false);
  const extending = app.renewContact(contactId, timerById('1d'));
  await phone.skip(2 * HOUR);
  expect(shown(app)).toMatchObject([{ status: 'archived' }]);
  phone.set({ writesAnswer: true });
  await extending;
  await settle();
  expect(await phone.stored()).toMatchObject({
    contacts: [{ status: 'active', expiresAt: iso(START + DAY) }],
    events: [{ type: 'created' }, { type: 'extended', at: iso(START) }],
  });
});

test('while a write waits, contacts expire for good and notifications follow', async () => {
  const { app, phone, world } = await withHost('1w');
  phone.set({ writesAnswer: false });
  app.setRemindersEnabled(false);
  await phone.skip(8 * DAY);
  await settle();
  expect(world.getState().tray).toMatchObject([{ title: 'Host has expired' }]);
  await phone.skip(-8 * DAY);
  expect(shown(app)).toMatchObject([{ status: 'archived' }]);
});

test('a change waits for the removal of keys by Delete all', async () => {
  const { app, phone, storage } = await withHost('1d');
  const remove = holdNext(storage, 'removeMany');
  app.deleteAllData();
  const adding = app.addContact({ ...entry('1d'), name: 'Kit' });
  await passTime();
  await remove();
  await adding;
  expect(await storedNames(phone)).toEqual(['Kit']);
});

test('the background task and a notification’s tap finish while a write hangs', async () => {
  const { launch, phone } = await withHost('1h');
  const [notice] = phone.pending();
  phone.set({ writesAnswer: false, clockOffset: HOUR });
  const { app, scheduler } = launch();
  await passTime(scheduler.runBackgroundTask());
  expect(shown(app)).toMatchObject([{ status: 'archived' }]);
  await passTime(scheduler.tap(notice.id, 'extend'));
  expect(app.takeTaps()).toMatchObject([{ action: 'extend' }]);
});

test('only expiry and a late write count as the list reordering itself', async () => {
  const { app, phone, contactId } = await withHost('1d');
  const reorders = () => app.state.getState().reorders;
  const slowly = async (act) => {
    phone.set({ writesAnswer: false });
    const acting = act();
    await phone.skip(MINUTE);
    phone.set({ writesAnswer: true });
    await acting;
    await settle();
  };
  await app.addContact(entry('1h'));
  await slowly(() => app.editContact(contactId, { name: 'Kit' }));
  expect(reorders()).toBe(0);
  await phone.skip(HOUR);
  expect(reorders()).toBe(1);
  await app.addContact(entry('1w'));
  await slowly(() => app.renewContact(contactId, timerById('1m')));
  expect(reorders()).toBe(2);
});
