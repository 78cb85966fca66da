// Matches everything that changes against something that the owner asked for.
import assert from 'node:assert/strict';

const digitsOf = (text = '') => text.replace(/\D/g, '');

/** The changes that a press on this control asks for. */
const asksOf = ({
  words,
  testID = '',
  name,
  title = '',
  typedName,
  typedPhone,
}) => {
  const about = (...kinds) => kinds.map((kind) => `${kind} ${name}`);
  if (/^Call\b/.test(words)) return about('called', 'dialled call');
  if (words === 'Message') return about('messaged', 'dialled sms');
  if (/^Archive (now|too)$/.test(words)) return about('archived');
  if (/^Save (to phone|again)$/.test(words))
    return about('saved_to_phone', 'address book');
  if (words === 'Undo' || testID === 'timer-as-before')
    return about('restored');
  if (words === 'Restore anyway') return about('renewed', 'restored');
  if (words === 'Apply') return about('renewed');
  if (testID.startsWith('timer-') && /^(Extend|Restore) /.test(title)) {
    return about(`renewed ${testID.slice('timer-'.length)}`);
  }
  if (testID === 'confirm' && title === `Delete ${name}?`)
    return about('deleted');
  if (words === 'Delete everything') return ['wiped'];
  if (testID === 'reminders-switch') return ['reminders'];
  if (testID === 'buy-premium') return ['premium'];
  if (words === 'Restore' && title === 'New contact')
    return about('edited', 'renewed');
  if (/^Save( anyway)?$/.test(words)) {
    return title === 'New contact'
      ? [`created ${typedName} ${digitsOf(typedPhone)}`]
      : about('edited');
  }
  return [];
};

const describeEvent = ({ type, detail }, contact, was) => {
  if (type === 'created')
    return [`created ${contact.name} ${digitsOf(contact.phone)}`];
  const names = [contact.name, was?.name];
  const timer = /^(?:extended|restored) (\w+)/.exec(detail)?.[1];
  const kinds = timer ? [`renewed ${timer}`, 'renewed'] : [type];
  return kinds.flatMap((kind) => names.map((name) => `${kind} ${name}`));
};

/** Each change, as the asks of which any one would account for it. */
const changesBetween = (before, after) => {
  const find = ({ contacts }, wanted) =>
    contacts.find(({ id }) => id === wanted);
  const known = new Set(before.events.map(({ id }) => id));
  const everyone = [...after.contacts, ...before.contacts];
  const holders = (kind, number) =>
    everyone
      .filter(({ phone }) => phone === number)
      .map(({ name }) => `${kind} ${name}`);
  const differs = (field) => before.settings[field] !== after.settings[field];

  return [
    ...after.events
      .filter(({ id, detail }) => !known.has(id) && detail !== 'expired')
      .map((event) =>
        describeEvent(
          event,
          find(after, event.contactId),
          find(before, event.contactId),
        ),
      ),
    ...before.contacts
      .filter(({ id }) => !find(after, id))
      .map(({ name }) => [`deleted ${name}`, 'wiped']),
    ...after.dialed
      .slice(before.dialed.length)
      .map(({ kind, number }) => holders(`dialled ${kind}`, number)),
    ...after.addressBook
      .slice(before.addressBook.length)
      .map(({ name }) => [`address book ${name}`]),
    ...(differs('remindersEnabled') ? [['reminders', 'wiped']] : []),
    ...(differs('premiumActive') ? [['premium']] : []),
  ];
};

export const createLedger = (start) => {
  let world = start;
  let asked = [];
  const seen = new Set();

  return {
    seen,
    world: () => world,
    ask: (...asks) => asked.push(...asks),
    press: (control) => asked.push(...asksOf(control)),
    /** Call when the app is at rest: what has not happened by now never will. */
    forget: () => (asked = []),

    check(next) {
      for (const reasons of changesBetween(world, next)) {
        const reason = reasons.find((each) => asked.includes(each));
        assert.ok(reason, `Nobody asked for "${reasons[0]}"; asked: ${asked}`);
        if (reason !== 'wiped') asked.splice(asked.indexOf(reason), 1);
        seen.add(reason.split(' ')[0]);
      }
      world = next;
    },
  };
};
