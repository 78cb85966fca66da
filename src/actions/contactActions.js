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

const readEntry = (typed) => ({
  ...typed,
  ...('name' in typed && { name: valid(readName(typed.name).name) }),
  ...('phone' in typed && { phone: valid(readPhone(typed.phone).phone) }),
});

/** Each resolves to { refused }, or to the `contact` as it is and as it `was`. */
export const createContactActions = ({ change, notifications }) => {
  const changeContact = async (id, rule, failure) => {
    let outcome;
    const result = await change((data, moment) => {
      const next = rule(data, moment);
      outcome = {
        was: contactById(data.contacts, id),
        contact: contactById(next.contacts, id),
      };
      return next;
    }, failure);
    return result.refused ? result : outcome;
  };

  const activate = async (id, rule) => {
    const result = await changeContact(id, rule);
    if (!result.refused) notifications.askPermissionOnce();
    return result;
  };

  return {
    addContact(typed) {
      const id = nanoid();
      return activate(id, (data, moment) =>
        lifecycle.addContact(data, moment, { ...readEntry(typed), id }),
      );
    },

    /** `edits`, such as a new name, go into the same write. */
    renewContact: (id, timer, edits = {}) =>
      activate(id, (data, moment) => {
        const edited = lifecycle.editContact(
          data,
          moment,
          id,
          readEntry(edits),
        );
        return lifecycle.renewContact(edited, moment, id, timer);
      }),

    restoreAsBefore: (id) =>
      activate(id, (data, moment) =>
        lifecycle.restoreAsBefore(data, moment, id),
      ),

    editContact: (id, typed) =>
      changeContact(id, (data, moment) =>
        lifecycle.editContact(data, moment, id, readEntry(typed)),
      ),

    archiveContact: (id) =>
      changeContact(id, (data, moment) =>
        lifecycle.archiveContact(data, moment, id),
      ),

    deleteContact: (id) =>
      changeContact(id, (data) => lifecycle.deleteContact(data, id), {
        refused: 'undeleted',
      }),
  };
};
