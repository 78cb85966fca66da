import { activeContacts, archivedContacts } from '../../rules/lists';
import { plainRows, rowsByMonth } from './rows';

/** All that differs between the two lists. */
export const TABS = {
  Active: {
    other: 'Archive',
    select: activeContacts,
    layOut: plainRows,
    otherHeading: 'In the Archive',
    noneUnderChip: 'No active contacts match this filter.',
    empty: {
      icon: 'account-clock-outline',
      title: 'No temporary contacts yet',
      hint: 'Keep a number for an hour, a day, a week or a month, outside your address book.',
    },
  },
  Archive: {
    other: 'Active',
    select: archivedContacts,
    layOut: rowsByMonth,
    otherHeading: 'In Active',
    noneUnderChip: 'No archived contacts match this filter.',
    empty: {
      icon: 'archive-outline',
      title: 'Archive is empty',
      hint: 'When a timer ends, its contact moves here and stays until you delete it.',
    },
  },
};
