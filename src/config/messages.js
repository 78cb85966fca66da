import { FREE_ACTIVE_CONTACTS } from './limits';

/** What the owner is told for each reason that an action can be refused. */
export const REFUSAL_MESSAGES = {
  unwritable: 'Could not save',
  undeleted: 'Could not delete. Nothing was deleted',
  'call-uncounted': 'Could not save, so the call was not counted',
  'message-uncounted': 'Could not save, so the message was not counted',
  unreadable: 'Could not read your contacts',
  'newer-format': 'Update the app to open your contacts',
  invalid: 'Check the name and the number',
  missing: 'That contact has been deleted',
  'already-longer': 'This contact already has more than a week left',
  'too-late': 'Its old timer has ended. Restore it with a new one',
  unexpected: 'Something went wrong. Please try again',
  'cannot-call': 'Calling not available on this device',
  'dialer-failed': 'Could not open the phone or messages app',
  'address-book-failed': 'Could not save to your phone',
  'contacts-denied': 'Not saved: that needs the contacts permission',
  'saved-unrecorded': 'Saved to your phone, but could not note that here',
  cap: `You can have ${FREE_ACTIVE_CONTACTS} active contacts at a time`,
  'premium-only': 'Custom timers need Premium',
  'purchase-refused': 'The store refused the purchase',
  'purchase-unrecorded': 'You have paid, but Premium is not on yet',
  'no-subscription': 'The store has no active subscription for you',
  'billing-unreachable': 'Could not reach the store. Your plan stays as it was',
};

/** What the owner is told while a part of the phone is slow. */
export const SLOW_MESSAGES = {
  storage: 'Storage is slow. Your latest changes are not stored yet',
  addressBook: 'Your address book is slow. Still saving to it',
};
