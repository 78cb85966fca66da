// Interruptions and second thoughts.
import { contactRecord, DAY } from '../records';

/** Starts with Ann and Bob, and returns the ids of their reminders. */
const withAnnAndBob = async (user) => {
  await user.startWith({
    contacts: [
      contactRecord('Ann', { phone: '5550101', left: 4 * DAY }),
      contactRecord('Bob', { phone: '5550102', left: 5 * DAY }),
    ],
  });
  const pending = await user.seePending(
    'reminder',
    'reminder',
    'expiry',
    'expiry',
  );
  return pending.map(({ id }) => id);
};

const seeStatuses = (user, ...statuses) =>
  user.until(async () =>
    user
      .expect((await user.phone.stored()).contacts.map(({ status }) => status))
      .toEqual(statuses),
  );

const seeAddressBook = (user, ...names) =>
  user.until(async () =>
    user
      .expect((await user.phone.addressBook()).map(({ name }) => name))
      .toEqual(names),
  );

export const mistakes = {
  async 'Save to phone on a second reminder saves both, and asks of the second'(
    user,
  ) {
    const [ann, bob] = await withAnnAndBob(user);
    await user.phone.tap(ann, 'save');
    await user.see(/Archive Ann here too\?$/);
    await user.phone.tap(bob, 'save');
    await user.see(/Archive Bob here too\?$/);
    await seeAddressBook(user, 'Ann', 'Bob');
    await user.press('Archive too');
    await seeStatuses(user, 'active', 'archived');
    await user.seeList('confirm');
  },

  async 'finishing with one reminder leaves the next one’s banner up'(user) {
    const [ann, bob] = await withAnnAndBob(user);
    await user.phone.tap(ann);
    await user.press('Save to phone');
    await user.see(/Archive Ann here too\?$/);
    await user.phone.tap(bob);
    await user.seeList('confirm');
    await user.see(/^Bob expires on /);
  },

  async 'a reminder cancels an open question'(user) {
    const [, bob] = await withAnnAndBob(user);
    await user.openRow('Ann');
    await user.press('Delete');
    await user.see('Delete Ann?');
    await user.phone.tap(bob);
    await user.see(/^Bob expires on /);
    await user.seeList('confirm');
    await seeStatuses(user, 'active', 'active');
  },

  async 'a reminder closes an untouched sheet'(user) {
    const [ann] = await withAnnAndBob(user);
    await user.tap('add-contact');
    await user.see('New contact');
    await user.phone.tap(ann);
    await user.see(/^Ann expires on /);
    await user.seeList('save-contact');
  },

  async 'behind a form with changes, actions run at once and the screen waits'(
    user,
  ) {
    const [ann, bob] = await withAnnAndBob(user);
    await user.fillIn('Pat', '5550103');
    await user.press('Cancel');
    await user.phone.tap(ann, 'extend');
    await user.see(/^Ann kept until /);
    await user.phone.tap(bob, 'save');
    await seeAddressBook(user, 'Bob');
    await user.seeList('confirm');
    user.expect(await user.value('name-input')).toBe('Pat');
    await user.tap('save-contact');
    await user.press('Keep active');
    await user.seeTimeline('Saved to phone');
  },

  async 'a contact that expires under Extend is restored'(user) {
    await withAnnAndBob(user);
    await user.openRow('Ann');
    await user.tap('detail-extend');
    await user.see('Extend Ann');
    await user.phone.skip(4 * DAY);
    await user.see('Restore Ann');
    await user.seeNo(/sooner|as before/);
    await user.tap('timer-1d');
    await user.see('Ann restored for 1 day');
    await user.seeTimeline('Restored for 1 day', 'Archived');
  },

  async 'a question goes once there is nothing left to ask'(user) {
    const [ann] = await withAnnAndBob(user);
    await user.phone.tap(ann, 'save');
    await user.see(/Archive Ann here too\?$/);
    await user.phone.skip(4 * DAY);
    await user.seeList('confirm');
    await user.seeList('detail-restore', 'Restore');
  },

  async 'a shorter timer is called so'(user) {
    await withAnnAndBob(user);
    await user.openRow('Ann');
    await user.tap('detail-extend');
    await user.tap('timer-1h');
    await user.see('Ann shortened to 1 hour');
    await user.seeTimeline('Shortened to 1 hour');
  },

  async 'a reminder that waited for a form still comes after Open existing'(
    user,
  ) {
    const [, bob] = await withAnnAndBob(user);
    await user.fillIn('Pat', '5550101');
    await user.phone.tap(bob);
    await user.press('Open existing');
    await user.see(/^Bob expires on /);
    await user.back();
    await user.see('Ann');
    await user.seeFact('Calls0');
  },

  async 'a Save to phone whose question is cancelled still gets an answer'(
    user,
  ) {
    const [ann, bob] = await withAnnAndBob(user);
    await user.phone.tap(ann, 'save');
    await user.press('Keep active');
    await user.phone.tap(ann, 'save');
    await user.see('Save Ann again?');
    await user.phone.tap(bob);
    await user.see('Ann was saved to your phone before');
  },

  async 'an Undo that fails can be tried again'(user) {
    await withAnnAndBob(user);
    await user.openRow('Ann');
    await user.press('Archive now');
    await user.see('Ann archived');
    await user.phone.set({ writes: false });
    await user.tap('undo');
    await user.see('Could not save');
    await user.phone.set({ writes: true });
    await user.tap('undo');
    await seeStatuses(user, 'active', 'active');
  },

  async 'an edit is not lost unasked'(user) {
    await withAnnAndBob(user);
    await user.openRow('Ann');
    await user.press('Edit');
    await user.tap('label-travel');
    await user.tapOutside();
    await user.see('Your changes to Ann have not been saved.');
    await user.press('Keep editing');
    await user.type('phone-input', '5550102');
    await user.press('Open existing');
    await user.press('Keep editing');
    user.expect(await user.isChecked('label-travel')).toBe(true);
    await user.press('Open existing');
    await user.press('Discard');
    await user.see('Bob');
  },

  async 'Undo and “as before” bring back the old expiry, while it lies ahead'(
    user,
  ) {
    await withAnnAndBob(user);
    const before = (await user.phone.stored()).contacts;
    const seeAsBefore = async () => {
      await user.see('Ann restored, as before');
      user.expect((await user.phone.stored()).contacts).toEqual(before);
    };
    await user.openRow('Ann');
    await user.press('Archive now');
    await user.see('Ann archived');
    await user.tap('undo');
    await seeAsBefore();

    await user.press('Archive now');
    await user.tap('detail-restore');
    await user.press(/^Until .*, as before$/);
    await seeAsBefore();

    await user.press('Archive now');
    await user.see('Ann archived');
    await user.phone.skip(4 * DAY);
    await user.tap('undo');
    await user.see(/^Its old timer has ended/);
    await user.tap('detail-restore');
    await user.see('Restore Ann');
    await user.seeNo(/as before$/);
  },
};
