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
  const changeContact = async (contactId, rule) => ({
    ...(await change(rule)),
    contactId,
  });

  const activate = async (contactId, rule) => {
    const result = await changeContact(contactId, rule);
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

    renewContact: (id, timer) =>
      activate(id, (data, moment) =>
        lifecycle.renewContact(data, moment, id, timer),
      ),

    editContact: (id, typed) =>
      changeContact(id, (data, moment) =>
        lifecycle.editContact(data, moment, id, readEntry(typed)),
      ),

    archiveContact: (id) =>
      change((data, moment) => lifecycle.archiveContact(data, moment, id)),

    deleteContact: (id) => change((data) => lifecycle.deleteContact(data, id)),
  };
};
