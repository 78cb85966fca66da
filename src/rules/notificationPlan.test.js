import {
  contactRecord,
  contactRecords,
  DAY,
  HOUR,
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
