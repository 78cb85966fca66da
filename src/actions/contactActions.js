import { nanoid } from 'nanoid';
import * as lifecycle from '../rules/lifecycle';
import { contactById } from '../rules/lists';
import { readName } from '../rules/names';
import { readPhone } from '../rules/numbers/readPhone';
import { Refusal } from '../rules/Refusal';

const valid = (value) => {
  if (!value) throw new Refusal('invalid');
  return value;
};

/** A stored number is not judged again, so its contact can always be edited. */
const readEntry = (typed, stored) => ({
  ...typed,
  ...('name' in typed && { name: valid(readName(typed.name).name) }),
  ...('phone' in typed &&
    typed.phone !== stored?.phone && {
      phone: valid(readPhone(typed.phone).phone),
    }),
});

// Each rule takes (data, moment, id), and then what its action was given.
const add = (data, moment, id, typed) =>
  lifecycle.addContact(data, moment, { ...readEntry(typed), id });

const edit = (data, moment, id, typed = {}) => {
  const edits = readEntry(typed, contactById(data.contacts, id));
  return lifecycle.editContact(data, moment, id, edits);
};

const renew = (data, moment, id, timer, typed) =>
  lifecycle.renewContact(edit(data, moment, id, typed), moment, id, timer);

const remove = (data, _, id) => lifecycle.deleteContact(data, id);

/** Each resolves to { refused }, or to the `contact` as it is and as it `was`. */
export const createContactActions = ({ change, notifications }) => {
  const actionOf =
    (rule, { activates, failure } = {}) =>
    async (id, ...given) => {
      const outcome = {};
      const result = await change((data, moment) => {
        const next = rule(data, moment, id, ...given);
        outcome.was = contactById(data.contacts, id);
        outcome.contact = contactById(next.contacts, id);
        return next;
      }, failure);
      if (result.refused) return result;
      if (activates) notifications.askPermissionOnce();
      return outcome;
    };

  return {
    addContact: (typed) => actionOf(add, { activates: true })(nanoid(), typed),
    /** Takes (id, timer, edits). A new name goes into the same write. */
    renewContact: actionOf(renew, { activates: true }),
    extend: actionOf(lifecycle.renewWithoutShortening),
    restoreAsBefore: actionOf(lifecycle.restoreAsBefore, { activates: true }),
    editContact: actionOf(edit),
    archiveContact: actionOf(lifecycle.archiveContact),
    deleteContact: actionOf(remove, { failure: { refused: 'undeleted' } }),
  };
};
