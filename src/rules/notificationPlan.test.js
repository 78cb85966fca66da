import {
  contactRecord,
  contactRecords,
  DAY,
  HOUR,
  iso,
  MINUTE,
} from '../../testing/records';
import { archiveContact, archiveDue } from './lifecycle';
import { outdatedIds, planNotifications } from './notificationPlan';

const now = Date.UTC(2027, 0, 6);
const dataOf = (contacts) => ({
  contacts,
  events: [],
  settings: { remindersEnabled: true },
});
const at = (time) => ({ now: time, newId: () => 'event' });

test('text names the contact, never its number or label', () => {
  const contact = contactRecord('Mira', { now, labelId: 'dating' });
  const texts = planNotifications(dataOf([contact]), now).map(
    ({ title, body }) => title + body,
  );
  expect(texts).toEqual([
    expect.stringContaining('Mira'),
    expect.stringContaining('Mira'),
  ]);
  expect(texts.join()).not.toMatch(/555|dating/i);
});

test('past 50, the last asks for the app before any is missed', () => {
  const plan = (count) =>
    planNotifications(dataOf(contactRecords(count, { now })), now);
  expect(
    plan(25)
      .map(({ id }) => id)
      .join(),
  ).not.toContain('refill');
  const crowded = plan(200);
  expect(crowded).toHaveLength(50);
  expect(crowded[49].id).toMatch(/^refill/);
  expect(crowded[49].fireAt).toBeLessThanOrEqual(now + 7 * DAY + 49 * 60_000);
});

describe('a notice that Android has yet to deliver', () => {
  const data = dataOf([contactRecord('Mira', { now, left: HOUR })]);
  const [{ id }] = planNotifications(data, now);
  const outdated = (changed) =>
    outdatedIds({ pending: [id], displayed: [] }, [], changed, now + 2 * HOUR);

  test('outlives automatic archiving', () =>
    expect(outdated(archiveDue(data, at(now + 2 * HOUR)))).toEqual([]));

  test('goes when the contact is archived by hand', () =>
    expect(outdated(archiveContact(data, at(now), 'id-Mira'))).toEqual([id]));

  test('goes with its contact', () =>
    expect(outdated(dataOf([]))).toEqual([id]));
});

describe('the tray', () => {
  const mira = contactRecord('Mira', { now });
  const data = dataOf([mira]);
  const [reminder, expiry] = planNotifications(data, now);
  const ranOut = archiveDue(data, at(expiry.fireAt));
  const byHand = archiveContact(data, at(now), mira.id);
  const off = { ...data, settings: { remindersEnabled: false } };
  const changed = (fields) => dataOf([{ ...mira, ...fields }]);
  const renamed = changed({ name: 'Kit' });
  const extended = changed({ expiresAt: iso(expiry.fireAt + 1) });

  test.each([
    ['keeps a reminder', reminder, data, 0],
    ['keeps an expiry notice before the sweep', expiry, data, 0],
    ['keeps an expiry notice after the sweep', expiry, ranOut, DAY],
    ['keeps an expiry notice with reminders off', expiry, off, 0],
    [
      'keeps the notice of an archived contact, clock or no',
      expiry,
      ranOut,
      -DAY,
    ],
    ['drops a reminder that came early', reminder, data, -1],
    ['drops the expiry notice of an active contact', expiry, data, -1],
    ['drops a reminder with reminders off', reminder, off, 0],
    ['drops a reminder once its contact ran out', reminder, ranOut, 3 * DAY],
    ['drops a reminder after archiving by hand', reminder, byHand, 0],
    ['drops an expiry notice after archiving by hand', expiry, byHand, 0],
    ['drops a reminder with an old name', reminder, renamed, 0],
    ['drops an expiry notice with an old name', expiry, renamed, 0],
    ['drops a reminder of an old expiry', reminder, extended, HOUR],
    [
      'drops a refill',
      { id: `refill.${now}.`, title: 'More', fireAt: now },
      data,
      0,
    ],
    [
      'drops what is not the app’s',
      { id: 'other', title: '', fireAt: now },
      data,
      0,
    ],
  ])('%s', (name, notice, current, sinceDue) => {
    const time = notice.fireAt + sinceDue;
    const onDevice = { pending: [], displayed: [notice] };
    const plan = planNotifications(current, time);
    expect(outdatedIds(onDevice, plan, current, time)).toEqual(
      name.startsWith('drops') ? [notice.id] : [],
    );
  });

  test('has no say in what is pending', () => {
    const outdated = (current, time) =>
      outdatedIds(
        { pending: [expiry.id], displayed: [] },
        planNotifications(current, time),
        current,
        time,
      );
    expect(outdated(data, now)).toEqual([]);
    expect(outdated(ranOut, expiry.fireAt)).toEqual([]);
    expect(outdated(ranOut, expiry.fireAt - 1)).toEqual([expiry.id]);
  });
});

test('a reminder offers its two actions, and an expiry notice is silent and has none', () =>
  expect(
    planNotifications(dataOf([contactRecord('Mira', { now })]), now),
  ).toEqual([
    {
      id: `reminder.${now + 10 * DAY}.id-Mira`,
      fireAt: now + 7 * DAY,
      title: 'Mira expires in 3 days',
      body: expect.stringContaining('Extend'),
      actions: [
        { id: 'extend', title: 'Extend 1 week' },
        { id: 'save', title: 'Save to phone' },
      ],
    },
    {
      id: `expiry.${now + 10 * DAY}.id-Mira`,
      fireAt: now + 10 * DAY,
      title: 'Mira has expired',
      body: expect.stringContaining('archived'),
      silent: true,
      actions: [],
    },
  ]));

test('only what lies ahead is planned, soonest first', () => {
  const lefts = [HOUR, 3 * DAY, 3 * DAY + 1];
  const contacts = lefts.map((left) => contactRecord(`${left}`, { now, left }));
  const times = (time) =>
    planNotifications(dataOf(contacts), time).map(({ fireAt }) => fireAt - now);
  expect(times(now)).toEqual([1, ...lefts]);
  expect(times(now + HOUR)).toEqual(lefts.slice(1));
  expect(times(now + 4 * DAY)).toEqual([]);
});

test.each([
  ['a minute after the last one set', 10 * MINUTE, MINUTE],
  ['no later than the first one unset', 1000, 1000],
])('the refill comes %s', (_, gap, delay) => {
  const contacts = Array.from({ length: 51 }, (__, index) =>
    contactRecord(`${index}`, { now, left: HOUR + index * gap }),
  );
  const fireAt = now + HOUR + 48 * gap + delay;
  expect(planNotifications(dataOf(contacts), now).at(-1)).toEqual({
    id: `refill.${fireAt}.`,
    fireAt,
    title: 'More contacts are due',
    body: expect.stringContaining('Open the app'),
    actions: [],
  });
});

test('reminders and expiry notices are merged by time', () => {
  const contacts = [5, 9].map((days) =>
    contactRecord(`${days}`, { now, left: days * DAY }),
  );
  expect(
    planNotifications(dataOf(contacts), now).map(
      ({ fireAt }) => (fireAt - now) / DAY,
    ),
  ).toEqual([2, 5, 6, 9]);
});
