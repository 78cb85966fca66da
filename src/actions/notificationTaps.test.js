import { DAY } from '../../testing/records';
import { START, withHost } from '../../testing/testPhone';

const reminded = async () => {
  const run = await withHost('1w');
  const [{ id }] = run.phone.pending();
  await run.phone.skip(4 * DAY);
  return { ...run, id };
};

test('taps wait in order, and are taken once', async () => {
  const { app, phone, id, contactId } = await reminded();
  await phone.tap(id);
  await phone.tap(id, 'save');
  const tap = {
    id,
    contactId,
    kind: 'reminder',
    time: START + 7 * DAY,
  };
  expect(app.takeTaps()).toMatchObject([
    { ...tap, action: undefined },
    { ...tap, action: 'save' },
  ]);
  const { taps } = app.state.getState();
  expect(app.takeTaps()).toEqual([]);
  expect(app.state.getState().taps).toBe(taps);
  expect((await phone.stored()).events).toHaveLength(1);
});

test('Extend acts once, however often it is reported', async () => {
  const { app, phone, id } = await reminded();
  await Promise.all([phone.tap(id, 'extend'), phone.tap(id, 'extend')]);
  await phone.skip(DAY);
  await phone.tap(id, 'extend');
  await phone.tap(id);
  expect(app.takeTaps().map(({ action }) => action)).toStrictEqual([
    'extend',
    undefined,
  ]);
  expect((await phone.stored()).events).toHaveLength(2);
});

test('an Extend that was refused can be tried again', async () => {
  const { app, phone, id } = await reminded();
  phone.set({ writes: false });
  await phone.tap(id, 'extend');
  phone.set({ writes: true });
  await phone.tap(id, 'extend');
  const results = await Promise.all(app.takeTaps().map(({ result }) => result));
  expect(results.map(({ refused }) => refused)).toStrictEqual([
    'unwritable',
    undefined,
  ]);
});
