/** What the owner is told for each reason that an action can be refused. */
export const REFUSAL_MESSAGES = {
  unwritable: 'Could not save',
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
  'saved-unrecorded':
    'Could not save the change here, but the contact is in your address book',
  'no-subscription': 'The store has no active subscription for you',
  'billing-unreachable':
    'Could not reach the store, so your last known premium status applies',
};
