// What only real layout shows: what is in view, and how it looks.
import { LABELS } from '../src/config/labels';
import { contactRecord, contactRecords, DAY, HOUR } from '../testing/records';
import { test } from './browserUser';

const card = (user, id, name) => user.byId(id).filter({ hasText: name });

const seeWhole = async (user, locator) => {
  await user.expect(locator).toBeInViewport({ ratio: 0.99 });
  // Still, once the rows around it have been drawn and measured.
  await user.atRest();
  await user.expect(locator).toBeInViewport({ ratio: 0.99 });
};

const scrollToOtherTab = (user) =>
  user.until(async () => {
    await user.byId('contact-list').evaluate((list) => list.scrollBy(0, 1e6));
    await user
      .expect(user.byId('elsewhere-row'))
      .toBeInViewport({ timeout: 200 });
  });

// Every third name wraps, so rows are of several heights.
const crowd = (count) =>
  contactRecords(count).map((contact, at) => ({
    ...contact,
    name:
      at % 3
        ? contact.name
        : `${contact.name}, of the long way round by the old harbour`,
  }));

const PREMIUM = { premiumActive: true };

test('a saved card is scrolled into view, far down thousands', async ({
  user,
}) => {
  const later = contactRecords(500, { left: 40 * DAY }).map((contact) => ({
    ...contact,
    id: `later-${contact.id}`,
  }));
  await user.startWith({
    contacts: [...crowd(3000), ...later],
    settings: PREMIUM,
  });
  await user.add('Sam Reed', '2025550166', '1m');
  await seeWhole(user, card(user, 'contact-row', 'Sam Reed'));
  await user.add('Kit Lowe', '2025550167', '1h');
  await seeWhole(user, card(user, 'contact-row', 'Kit Lowe'));
});

test('a card restored in the Archive is in view in Active', async ({
  user,
}) => {
  const marek = contactRecord('Marek', { left: -DAY });
  await user.startWith({
    contacts: [...crowd(2000), marek],
    settings: PREMIUM,
  });
  await user.tap('tab-archive');
  await user.press('Restore Marek');
  await user.tap('timer-1m');
  await user.see('Archive is empty');
  await user.atRest();
  await user.tap('tab-active');
  await seeWhole(user, card(user, 'contact-row', 'Marek'));
});

test('restoring a card from the other tab leaves it in view', async ({
  user,
}) => {
  const marek = contactRecord('Guest Marek', { left: -DAY });
  await user.startWith({ contacts: [...crowd(12), marek] });
  await user.type('search-input', 'guest');
  await scrollToOtherTab(user);
  await user.press('Restore Guest Marek');
  await user.tap('timer-1h');
  await seeWhole(user, card(user, 'contact-row', 'Guest Marek'));
  user.expect(await user.value('search-input')).toBe('guest');
});

test('the Archive opens at its top after a restore from Active’s search', async ({
  user,
}) => {
  await user.startWith({ contacts: contactRecords(300, { left: -DAY }) });
  await user.type('search-input', 'guest');
  await user.press('Restore Guest 300');
  await user.tap('timer-1d');
  await user.tap('tab-archive');
  await seeWhole(user, card(user, 'contact-row', 'Guest 299'));
});

test('scrolling reaches every match, and then the other tab', async ({
  user,
}) => {
  const marek = contactRecord('Guest Marek', { left: -DAY });
  await user.startWith({ contacts: [...crowd(300), marek] });
  await user.type('search-input', 'guest');
  await user.see('300 in Active · 1 in Archive');
  await scrollToOtherTab(user);
  await user.type('search-input', 'guest 2');
  await user.expect(user.byId('list-heading').first()).toBeInViewport();
});

test('the chosen chip is in view, however it was chosen', async ({ user }) => {
  const contacts = [HOUR, -HOUR].flatMap((left) =>
    LABELS.map(({ id }) =>
      contactRecord(`${id} ${left}`, { left, labelId: id }),
    ),
  );
  await user.startWith({ contacts });
  await user.expect(user.byId('filter-gig')).not.toBeInViewport();
  await user.byId('filter-gig').dispatchEvent('click');
  await seeWhole(user, user.byId('filter-gig'));
  await user.press('1 more in Archive');
  await seeWhole(user, user.byId('filter-gig'));
  await user.type('search-input', 'zebulon');
  await user.press('Clear filters');
  await seeWhole(user, user.byId('filter-all'));
});

test('an avatar has its label’s colour, and an archived card is quieter', async ({
  user,
}) => {
  const contacts = [10 * DAY, -DAY].map((left) =>
    contactRecord(`Mira ${left}`, { left, labelId: 'dating' }),
  );
  await user.startWith({ contacts });
  await user.type('search-input', 'mira');
  const [live, archived] = ['contact-row', 'elsewhere-row'].map(user.byId);
  const { expect } = user;
  const dating = 'rgb(194, 24, 91)';
  await expect(live.getByTestId('avatar')).toHaveCSS(
    'background-color',
    dating,
  );
  await expect(archived.getByTestId('avatar')).toHaveCSS(
    'border-color',
    dating,
  );
  await expect(live).toHaveCSS('background-color', 'rgb(239, 239, 239)');
  await expect(archived).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
