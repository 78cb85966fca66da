import { contactRecord, DAY } from '../records';

const PEOPLE = [
  ['Mira Vale', '2025550143', 'dating'],
  ['Jörg Weiß', '+442079460123', 'services'],
  ['Miran Host', '5551234567', null],
];

const people = (sign, prefix = '') =>
  PEOPLE.map(([name, phone, labelId], index) =>
    contactRecord(prefix + name, {
      phone,
      labelId,
      left: sign * (index + 1) * DAY,
    }),
  );

const onTab = (tab, sign, otherTab, otherHeading) => {
  const start = async (user, others = []) => {
    await user.startWith({ contacts: [...people(sign), ...others] });
    await user.tap(`tab-${tab}`);
  };

  return {
    async [`${tab}: matches names and numbers, and highlights them`](user) {
      await start(user);
      await user.type('search-input', 'WEISS jor');
      await user.seeRows('Jörg Weiß');
      await user.seeList('match', /^Jör$/, /^Weiß$/);
      await user.see('1 result');
      await user.type('search-input', '020 7946');
      await user.seeList('match', /^20 7946$/);
      await user.type('search-input', '555 12');
      await user.seeRows('Miran Host');
      await user.press('Clear search');
      await user.seeRows('Mira Vale', 'Jörg Weiß', 'Miran Host');
    },

    async [`${tab}: chips count, combine and own up to what they hide`](user) {
      await start(user);
      await user.tap('filter-dating');
      await user.seeRows('Mira Vale');
      await user.seeList('elsewhere-row');
      await user.seeNo('More under other labels');
      await user.type('search-input', 'mira');
      await user.seeList('filter-all', /^All2$/);
      await user.seeList('filter-services', /^Services0$/);
      await user.see('1 in Dating · 1 under other labels');
      await user.see('More under other labels');
      await user.seeRows('Mira Vale');
      await user.seeList('elsewhere-row', 'Miran Host');
      await user.tap('filter-none');
      await user.seeRows('Miran Host');
      await user.tap('filter-none');
      await user.seeRows('Mira Vale', 'Miran Host');
    },

    async [`${tab}: answers in groups, under headings`](user) {
      const here = (name, days) =>
        contactRecord(name, { left: sign * days * DAY });
      await user.startWith({
        contacts: [
          here('Peter Ikeda', 1),
          here('Eric Stone', 2),
          here('Erika Lund', 3),
          here('Erik Berg', -1),
        ],
      });
      await user.tap(`tab-${tab}`);
      await user.type('search-input', 'erik');
      await user.seeRows('Erika Lund', 'Peter Ikeda');
      await user.seeList('elsewhere-row', 'Erik Berg');
      await user.seeList('suggestion-row', 'Eric Stone');
      await user.seeList(
        'list-heading',
        'Best matches',
        otherHeading,
        'Partial matches',
        'Close matches',
      );
      await user.see(new RegExp(`^2 in ${tab} · 1 in ${otherTab}$`, 'i'));
      await user.seeNo('Add as a new contact');
    },

    async [`${tab}: shows the other tab’s cards, and leads to its label`](
      user,
    ) {
      await start(user, people(-sign, 'Other '));
      await user.type('search-input', 'other jorg');
      await user.see(new RegExp(`^None in ${tab} · 1 in ${otherTab}$`, 'i'));
      await user.seeList('elsewhere-row', 'Other Jörg Weiß');
      await user.type('search-input', 'ohter joerg');
      await user.seeList(
        'suggestion-row',
        'Other Jörg Weiß',
        /^Jörg Weiß/,
        /^Other/,
      );
      await user.press('Clear filters');
      await user.tap('filter-dating');
      await user.press(`1 more in ${otherTab}`);
      await user.seeRows('Other Mira Vale');
      user.expect(await user.isChecked('filter-dating')).toBe(true);
    },

    async [`${tab}: with no match, suggests, adds and clears`](user) {
      await start(user);
      await user.type('search-input', 'vael');
      await user.see('No exact match · 1 similar');
      await user.seeList('suggestion-row', 'Mira Vale');
      await user.see('Add as a new contact');
      await user.type('search-input', 'Sam Reed 555 0177');
      await user.see('Nothing matches');
      await user.seeList('suggestion-row');
      await user.press('Add as a new contact');
      user.expect(await user.value('name-input')).toBe('Sam Reed');
      user.expect(await user.value('phone-input')).toBe('555 0177');
      await user.press('Cancel');
      await user.press('Clear filters');
      await user.seeRows('Mira Vale', 'Jörg Weiß', 'Miran Host');
    },

    async [`${tab}: filters survive the detail, but are never stored`](user) {
      await start(user);
      await user.tap('filter-dating');
      await user.type('search-input', 'mir va');
      await user.openRow('Mira Vale');
      await user.seeFact('Calls0');
      await user.back();
      await user.seeRows('Mira Vale');
      user.expect(await user.value('search-input')).toBe('mir va');
      await user.restart();
      await user.tap(`tab-${tab}`);
      user.expect(await user.value('search-input')).toBe('');
    },
  };
};

export const searching = {
  ...onTab('active', 1, 'Archive', 'In the Archive'),
  ...onTab('archive', -1, 'Active', 'In Active'),

  async 'the person comes before strangers, from either tab'(user) {
    const inOrder = (sign, ...names) =>
      names.map((name, at) =>
        contactRecord(name, { left: sign * (at + 1) * DAY }),
      );
    await user.startWith({
      contacts: [
        ...inOrder(1, 'Samantha', 'Samuel', 'Sam', 'Nina Reed', 'Fred'),
        ...inOrder(-1, 'Dan Adams', 'Ryan Allen', 'Ana', 'Ed Park'),
      ],
    });
    await user.type('search-input', 'sam');
    await user.seeRows(/^Sam\d/, 'Samantha', 'Samuel');
    await user.type('search-input', 'ed');
    await user.seeList(
      /^(contact|elsewhere)-row$/,
      'Ed Park',
      'Nina Reed',
      'Fred',
    );
    await user.seeRows('Nina Reed', 'Fred');
    await user.type('search-input', 'ana');
    await user.seeList(
      /^(elsewhere-row|list-heading)$/,
      'In the Archive',
      /^Ana/,
      'Partial matches',
      'Dan Adams',
      'Ryan Allen',
    );
  },

  async 'a full name is one card, and close matches are few'(user) {
    const guests = [...'ABCDEFGHIJKL'].map((letter) => `${letter} wedding`);
    await user.startWith({
      contacts: ['Mira Vale', 'Mira Stone', 'Kira Vale', ...guests].map(
        (name) => contactRecord(name),
      ),
    });
    await user.type('search-input', 'mira val');
    await user.seeList('suggestion-row', 'Kira Vale', 'Mira Stone');
    await user.type('search-input', 'mira vale');
    await user.seeList(/-row$/, 'Mira Vale');
    await user.type('search-input', 'fischer wedding');
    await user.see('No exact match · 7 similar');
  },

  async 'a card from the other tab has its own button'(user) {
    await user.startWith({ contacts: people(-1) });
    await user.type('search-input', 'mira');
    await user.press('Restore Miran Host');
    await user.tap('timer-1d');
    await user.seeRows('Miran Host');
    await user.seeList('elsewhere-row', 'Mira Vale');

    await user.type('search-input', 'joerg');
    await user.press('Restore Jörg Weiß');
    await user.tap('timer-1d');
    await user.seeList('suggestion-row', /Jörg Weiß.*left/);
    user.expect(await user.value('search-input')).toBe('joerg');

    await user.tap('tab-archive');
    await user.type('search-input', 'host');
    await user.press('Call Miran Host');
    await user.until(async () =>
      user.expect(await user.phone.dialed()).toHaveLength(1),
    );
  },

  async 'one remembered word is enough, and it is highlighted'(user) {
    await user.startWith({
      contacts: ['Theo Marsh', 'Joe Plumbing', 'Дмитрий такси'].map(
        (name, at) => contactRecord(name, { phone: `202555014${at}` }),
      ),
    });
    await user.type('search-input', 'joe the plumber');
    await user.seeList('suggestion-row', 'Joe Plumbing');
    await user.seeList('match', /^Joe$/, /^Plumbing$/);
    await user.type('search-input', 'dmitri from the airport');
    await user.seeList('match', /^Дмитрий$/);
    await user.type('search-input', 'xxx-0140');
    await user.seeRows('Theo Marsh');
  },

  async 'both tabs share the query and the chip'(user) {
    await user.startWith({ contacts: [...people(1), ...people(-1, 'Old ')] });
    await user.type('search-input', 'mira');
    await user.tap('filter-dating');
    await user.tap('tab-archive');
    await user.seeRows('Old Mira Vale');
    user.expect(await user.value('search-input')).toBe('mira');
    await user.press('Clear search');
    await user.tap('tab-active');
    await user.seeRows('Mira Vale');
    user.expect(await user.value('search-input')).toBe('');
  },

  async 'the round + starts from a query that found nobody'(user) {
    await user.startWith({ contacts: people(1) });
    const startsWith = async (query, name) => {
      await user.type('search-input', query);
      await user.tap('add-contact');
      user.expect(await user.value('name-input')).toBe(name);
      await user.press('Cancel');
    };
    await startsWith('mira', '');
    await startsWith('Zed Quill', 'Zed Quill');
  },

  async 'with nobody there is nothing to search'(user) {
    await user.see('No temporary contacts yet');
    await user.seeList('search-input');
    await user.seeList('filter-all');
  },

  async 'an empty Active list points to the Archive, which has months'(user) {
    const contacts = [-1, -70].map((days) =>
      contactRecord(`Guest ${-days}`, {
        left: days * DAY,
        labelId: days < -1 ? 'gig' : null,
      }),
    );
    await user.startWith({ contacts });
    await user.press('2 contacts in the Archive');
    await user.seeRows('Guest 1', 'Guest 70');
    await user.seeList('list-heading', /^\D+ \d{4}$/, /^\D+ \d{4}$/);
    await user.tap('filter-gig');
    await user.seeRows('Guest 70');
    await user.seeList('list-heading', /^\D+ \d{4}$/);
    await user.type('search-input', 'guest');
    await user.seeList(
      'list-heading',
      'Best matches',
      'More under other labels',
    );
    await user.tap('filter-travel');
    await user.see('None in Travel · 2 under other labels');
  },

  async 'No label is offered only while labels are mixed'(user) {
    await user.add('Mira', '5550101', '1d', 'dating');
    await user.seeRows('Mira');
    await user.seeList('filter-none');
    await user.add('Host', '5550102');
    await user.seeList('filter-none', /^No label1$/);
    await user.openRow('Mira');
    await user.press('Archive now');
    await user.back();
    await user.seeRows('Host');
    await user.seeList('filter-none');
  },

  async 'saving lifts the filters that would hide it'(user) {
    await user.startWith({ contacts: people(-1) });
    await user.seeList('filter-none');
    await user.tap('filter-travel');
    await user.type('search-input', 'sam');
    await user.add('Sam', '5550177', '1h');
    await user.seeRows('Sam');
    user.expect(await user.value('search-input')).toBe('sam');
    await user.add('Kit', '5550178', '1d');
    await user.seeRows('Sam', 'Kit');
    user.expect(await user.value('search-input')).toBe('');
  },
};
