import { nanoid } from 'nanoid';
import * as lifecycle from '../rules/lifecycle';
import { readName } from '../rules/names';
import { readPhone } from '../rules/numbers';
import { Refusal } from '../rules/Refusal';

const readEntry = (typed) => {
  const { name } = readName(typed.name);
  const { phone } = readPhone(typed.phone);
  if (!name || !phone) throw new Refusal('invalid');
  return { ...typed, name, phone };
};

export const createContactActions = ({ change, notifications }) => {
  const activate = async (contactId, rule) => {
    const result = await change(rule);
    if (!result.refused) notifications.askPermissionOnce();
    return { ...result, contactId };
  };

  return {
    addContact(typed) {
      const id = nanoid();
      return activate(id, (data, moment) =>
        lifecycle.addContact(data, moment, { ...readEntry(typed), id }),
      );
    },

    renewContact: (id, timer) =>
      activate(id, (data, moment) =>
        lifecycle.renewContact(data, moment, id, timer),
      ),

    editContact: (id, typed) =>
      change((data, moment) =>
        lifecycle.editContact(data, moment, id, readEntry(typed)),
      ),

    archiveContact: (id) =>
      change((data, moment) => lifecycle.archiveContact(data, moment, id)),

    deleteContact: (id) => change((data) => lifecycle.deleteContact(data, id)),
  };
};
