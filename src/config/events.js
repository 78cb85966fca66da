/** What a timeline can hold, by the `type` that is stored. */
export const EVENT_TYPES = {
  created: { title: 'Created', icon: 'plus-circle-outline' },
  called: { title: 'Called', icon: 'phone-outline' },
  messaged: { title: 'Messaged', icon: 'message-text-outline' },
  extended: { title: 'Extended', icon: 'timer-plus-outline' },
  edited: { title: 'Edited', icon: 'pencil-outline' },
  archived: { title: 'Archived', icon: 'archive-outline' },
  restored: { title: 'Restored', icon: 'restore' },
  saved_to_phone: { title: 'Saved to phone', icon: 'account-plus-outline' },
};
