import { FREE_ACTIVE_CONTACTS } from './limits';

/** What the owner is told for each reason that an action can be refused. */
export const REFUSAL_MESSAGES = {
  unwritable: 'Could not save',
  undeleted: 'Could not delete. Nothing was deleted',
  // An overdue write may yet land, so this promises neither outcome.
  'storage-silent': 'Your phone’s storage is not answering. Please try again',
  'scheduler-silent':
    'Your phone’s notifications are not answering, so reminders may be out of date',
  unreadable: 'Could not read your contacts',
  'newer-format': 'Update the app to open your contacts',
  invalid: 'Check the name and the number',
  missing: 'That contact has been deleted',
  'already-longer': 'This contact already has more than a week left',
  'too-late': 'Its old timer has ended. Restore it with a new one',
  unexpected: 'Something went wrong. Please try again',
  'cannot-call': 'Calling not available on this device',
  'dialer-failed': 'Could not open the phone or messages app',
  'address-book-failed': 'Could not save to your phone. Nothing was changed',
  'address-book-silent':
    'Your address book did not answer. The contact may still appear there',
  'contacts-denied': 'Not saved: that needs the contacts permission',
  'saved-unrecorded':
    'Could not save the change here, but the contact is in your address book',
  cap: `Free use allows ${FREE_ACTIVE_CONTACTS} active contacts`,
  'premium-only': 'Custom timers need Premium',
  'purchase-refused':
    'The store refused the purchase, so your premium status is unchanged',
  'purchase-unrecorded':
    'You have paid, but Premium is not recorded on this phone yet',
  'no-subscription': 'The store has no active subscription for you',
  'billing-unreachable':
    'Could not reach the store, so your last known premium status applies',
};
