// Each takes the contact as it is now.
import { isActive } from '../rules/lists';

export const saveAgain = ({ name }) => ({
  title: `Save ${name} again?`,
  message: `You have saved ${name} to your phone before. Saving again adds a second entry.`,
  confirmLabel: 'Save again',
});

export const openSettings = ({ name }) => ({
  title: 'Contacts permission needed',
  message: `Saving ${name} to your phone needs the contacts permission, which was denied. You can allow it in system settings.`,
  confirmLabel: 'Open system settings',
  cancelLabel: 'Not now',
});

export const archiveToo = (contact) =>
  isActive(contact) && {
    title: 'Saved to phone',
    message: `${contact.name} is in your address book now. Archive ${contact.name} here too?`,
    confirmLabel: 'Archive too',
    cancelLabel: 'Keep active',
  };

export const remove = ({ name }) => ({
  title: `Delete ${name}?`,
  message: 'The contact and its activity cannot be brought back.',
  confirmLabel: 'Delete',
  destructive: true,
});
