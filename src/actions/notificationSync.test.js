import { AbortController as Polyfill } from 'abort-controller/dist/abort-controller';
import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { createTestPhone, entry, withHost } from '../../testing/testPhone';

holdTimers();

const titles = (phone) => phone.pending().map(({ title }) => title);

test('deadlines work on React Native’s AbortController', async () => {
  jest
    .spyOn(global, 'AbortController')
    .mockImplementation(() => new Polyfill());
  const { app, phone } = await withHost('1d');
  await settle();
  expect(jest.getTimerCount()).toBe(0);
  phone.set({ storeAnswers: false });
  expect(await passTime(app.checkPremium())).toHaveProperty('refused');
  expect(global.AbortController).toHaveBeenCalled();
  global.AbortController.mockRestore();
});

test.each([
  ['scheduler', 'requestPermission', (app) => app.addContact(entry('1d'))],
  ['deviceContacts', 'requestPermission', (app, id) => app.saveToPhone(id)],
  ['dialer', 'call', (app, id) => app.call(id)],
  ['billing', 'purchase', (app) => app.buyPremium()],
  ['billing', 'restore', (app) => app.restorePremium()],
])(
  '%s.%s waits for the owner, and nothing waits for it',
  async (service, name, act) => {
    const run = await withHost('1d');
    const { app, phone, contactId } = run;
    phone.set({ permissionAsked: false });
    await app.sweep();
    const answer = holdNext(run[service], name);
    const acting = act(app, contactId);
    await passTime();
    await app.editContact(contactId, { name: 'Kit' });
    await app.wake();
    expect(titles(phone)).toContain('Kit has expired');
    await answer();
    expect(await acting).not.toHaveProperty('refused');
  },
);

describe('the Scheduler', () => {
  test.each(['list', 'permissionStatus', 'schedule', 'cancel'])(
    'loses one call of %s, and no reminder',
    async (name) => {
      const { app, phone, scheduler, contactId } = await withHost('1w');
      holdNext(scheduler, name);
      await app.renewContact(contactId, entry('1d').timer, { name: 'Kit' });
      await passTime();
      expect(titles(phone)).toEqual(['Kit has expired']);
      expect(app.state.getState()).toMatchObject({
        schedulerFailing: false,
        notificationPermission: 'granted',
      });
    },
  );

  test('holds up no save while it hangs, is reported, and catches up', async () => {
    const { app, phone, scheduler } = createTestPhone().launch();
    const list = jest.spyOn(scheduler, 'list');
    phone.set({ schedulerAnswers: false });
    for (let count = 0; count < 20; count += 1)
      await app.addContact(entry('1d'));
    await passTime();
    expect(app.state.getState().schedulerFailing).toBe(true);
    phone.set({ schedulerAnswers: true });
    await settle();
    expect(app.state.getState().schedulerFailing).toBe(false);
    expect(phone.pending()).toHaveLength(20);
    expect(list.mock.calls.length).toBeLessThan(10);
  });

  test('is reported when it throws, until a pass repairs it', async () => {
    const { app, phone, scheduler } = await withHost('1d');
    jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('failed'));
    await passTime(app.addContact(entry('1d')));
    expect(app.state.getState().schedulerFailing).toBe(true);
    scheduler.schedule.mockRestore();
    await app.sweep();
    expect(app.state.getState().schedulerFailing).toBe(false);
    expect(phone.pending()).toHaveLength(2);
  });

  test.each([true, false])(
    'cannot bring back an old name (answers: %s)',
    async (answer) => {
      const { app, phone, scheduler, contactId } = await withHost('1d');
      const set = holdNext(scheduler, 'schedule');
      await passTime(app.editContact(contactId, { name: 'Old' }));
      await passTime(app.editContact(contactId, { name: 'New' }));
      await set({ answer });
      if (!answer) await app.sweep();
      expect(titles(phone)).toEqual(['New has expired']);
    },
  );

  test('cannot cancel late what has been set since', async () => {
    const { app, phone, scheduler } = await withHost('1d');
    const cancelAll = holdNext(scheduler, 'cancelAll');
    await passTime(app.deleteAllData());
    await passTime(app.addContact(entry('1d')));
    await cancelAll();
    expect(titles(phone)).toEqual(['Host has expired']);
  });
});
