// What a toast says became of a contact.
import { expiryOf } from '../rules/expiry';
import { isActive } from '../rules/lists';

export const describeRenewal = ({ contact, was }, timer) => {
  let verb = 'extended for';
  if (!isActive(was)) verb = 'restored for';
  else if (expiryOf(contact) < expiryOf(was)) verb = 'shortened to';
  return `${contact.name} ${verb} ${timer.name}`;
};
