import { contactRecord } from '../../testing/records';
import { createTestPhone } from '../../testing/testPhone';

const ann = contactRecord('Ann "A"', { id: 'V7Ahq', phone: '+12025550143' });
const bob = contactRecord('Bob', { id: 'ZYCkD' });
const wrong = (contact) => ({ ...contact, callCount: -1 });
const json = (...records) => JSON.stringify(records);

const open = async (values) => {
  const { launch, storage } = createTestPhone({ values });
  const run = launch();
  await run.app.sweep();
  const sideTexts = () =>
    [...storage.values]
      .filter(([key]) => key.startsWith('damaged.'))
      .map(([, text]) => text);
  const allText = () => [...storage.values.values()].join();
  return { ...run, storage, sideTexts, allText };
};

test('Delete reaches the copy of a mended record, even after an edit', async () => {
  const { app, sideTexts, allText } = await open({
    contacts: json(wrong(ann), wrong(bob)),
  });
  await app.editContact(ann.id, { name: 'Kit', phone: '911' });
  expect(sideTexts()).toEqual([json(wrong(ann), wrong(bob))]);
  await app.deleteContact(ann.id);
  expect(allText()).not.toMatch(/Ann|Kit|5550143/);
  expect(sideTexts()).toEqual([json(wrong(bob))]);
  await app.deleteContact(bob.id);
  expect(sideTexts()).toEqual([]);
});

test.each([
  ['the copy of a mended record', json(wrong(ann))],
  ['a record cut short', json(ann).slice(0, 25)],
  ['a record cut at its id', json(ann).slice(0, 13)],
  ['her event', json({ id: 'event', contactId: ann.id })],
  ['her number with no id', json({ name: 'Kit', phone: ann.phone })],
  ['her number under an earlier id', json({ ...ann, id: 'lost' })],
  ['her number in national form', 'not JSON 2025550143'],
])('Delete reaches %s from an earlier launch', async (_, text) => {
  const { app, sideTexts } = await open({
    contacts: json(ann),
    'damaged.contacts.1': text,
    'damaged.events.2': '',
  });
  expect(sideTexts()).toEqual([text, '']);
  await app.deleteContact(ann.id);
  expect(sideTexts()).toEqual(['']);
});

test('the others in a text that does not parse stay, launch after launch', async () => {
  const first = await open({
    contacts: json(ann),
    'damaged.contacts.1': json(ann, bob).replace('"active"', '#'),
  });
  await first.app.deleteContact(ann.id);
  const second = await open(Object.fromEntries(first.storage.values));
  expect(second.sideTexts()).toEqual([json(bob)]);
});

test.each([
  ['a longer name', { id: 'other', name: 'Alberta', phone: '5550199' }],
  ['the same name, with no id', { name: 'Al', phone: '5550199' }],
  ['an id that holds his', { id: 'al-2', name: 'Al' }],
  ['a number that ends like his', { phone: '5552027' }],
  ['his digits in a date', { name: 'Cy', createdAt: '2027-01-06' }],
])('Delete leaves a record with %s', async (_, other) => {
  const al = contactRecord('Al', { id: 'al', phone: '2027' });
  const { app, sideTexts } = await open({
    contacts: json(al),
    'damaged.contacts.1': json({ phone: al.phone }, other),
  });
  await app.deleteContact(al.id);
  expect(sideTexts()).toEqual([json(other)]);
});

test.each(['deleteContact', 'deleteAllData'])(
  'a failed %s keeps the side keys',
  async (action) => {
    const { app, phone, sideTexts } = await open({
      contacts: json(wrong(ann)),
    });
    phone.set({ writes: false });
    await app[action](ann.id);
    phone.set({ writes: true });
    await app.sweep();
    expect(sideTexts()).toEqual([json(wrong(ann))]);
  },
);

test('no side key comes back after Delete all', async () => {
  const { app, sideTexts } = await open({ contacts: 'broken' });
  await app.deleteAllData();
  await app.sweep();
  expect(sideTexts()).toEqual([]);
});
