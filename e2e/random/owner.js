// An owner who does anything, at any moment.
import { setTimeout as sleep } from 'node:timers/promises';
import { activeContacts } from '../../src/rules/lists';
import { DAY, HOUR, MINUTE } from '../../testing/records';

// A finger goes more often to what acts, or leads to something that does.
const weightOf = ({ words, testID }) => {
  if (/^(add|save)-contact$/.test(testID) || /back$/i.test(words)) return 15;
  if (/^(filter|label|tab)-/.test(testID)) return 1;
  return /^(Archive|Save|Edit|Delete|Undo|Restore|Extend|Discard)/.test(words)
    ? 6
    : 3;
};

export const createOwner = ({ user, finger, ledger, random, look }) => {
  const { page, phone } = user;
  const pick = (list) => list[random(list.length)];
  const notifications = new Map();
  const extendedFrom = new Set();
  let skipped = 0;
  let serial = 100;

  const controls = async () => {
    const found = await page.waitForFunction(() => {
      const still = window.eyes.controls();
      return still.length > 0 && still;
    });
    return found.jsonValue();
  };

  const aim = async () => {
    const control = pick(
      (await controls()).flatMap((each) => Array(weightOf(each)).fill(each)),
    );
    const within = (size) => ((random(61) - 30) / 100) * size;
    return {
      ...control,
      x: control.x + within(control.width),
      y: control.y + within(control.height),
    };
  };

  const tapNotification = async () => {
    for (const each of await phone.pending()) notifications.set(each.id, each);
    const { id, kind, contactId } = pick([...notifications.values()]) ?? {};
    if (!id) return 'no notification';
    const action =
      kind === 'reminder' ? pick([undefined, 'save', 'extend']) : undefined;
    await look({ atRest: true });
    const { contacts } = ledger.world();
    const contact = contacts.find((each) => each.id === contactId);
    const name = contact?.name;
    if (action === 'save')
      ledger.ask(`saved_to_phone ${name}`, `address book ${name}`);
    if (action === 'extend') ledger.ask(`renewed 1w ${name}`);
    const earliest = Date.now() + skipped + 7 * DAY - MINUTE;
    await phone.tap(id, action);

    // Whatever is open, the action is never dropped.
    const holds = (test) =>
      user.until(async () => {
        const world = await look();
        const now = world.contacts.find((each) => each.id === contactId);
        user.expect(test(now), `${action} for ${name}`).toBe(true);
      });
    if (contact && action === 'save') await holds((now) => now.savedToPhone);
    if (contact && action === 'extend' && !extendedFrom.has(id)) {
      await holds(
        (now) =>
          now.status === 'active' && Date.parse(now.expiresAt) >= earliest,
      );
      extendedFrom.add(id);
    }
    return `notification ${action} for ${name}`;
  };

  const type = async () => {
    const fields = (await controls()).filter(({ testID }) =>
      /-input$|custom-days/.test(testID),
    );
    const texts = {
      'name-input': () => `Name${(serial += 1)}x`,
      'phone-input': () => String(5_550_100 + random(12)),
      'search-input': () => pick(['', '', 'name', '555010']),
      'confirm-input': () => 'delete',
      'custom-days': () => String(1 + random(40)),
    };
    for (const { testID } of fields) {
      await page.evaluate((id) => {
        const field = [
          ...document.querySelectorAll(`[data-testid=${id}]`),
        ].find((node) => !node.closest('[aria-hidden=true]'));
        field?.focus();
        field?.select();
      }, testID);
      await page.keyboard.insertText(texts[testID]());
    }
    return `type in ${fields.map(({ testID }) => testID)}`;
  };

  const tap = async () => {
    const { x, y, words, testID } = await aim();
    await finger.tapAt({ x, y });
    return `tap ${words || testID}`;
  };

  const doubleTap = async () => {
    const { x, y, words, testID } = await aim();
    // One in three is late: too slow for a double tap, too quick to be meant.
    const gap = random(3) > 0 ? 120 + random(231) : 550 + random(300);
    await finger.doubleTapAt({ x, y }, gap);
    return `double tap ${words || testID}, ${gap} ms`;
  };

  const swipe = async () => {
    const { x, y, words } = await aim();
    const way = pick([
      { dx: -x * 0.9 },
      { dx: -x * 0.9 },
      { dy: -Math.min(y - 1, 150) },
      { dy: 150 },
    ]);
    await finger.swipeAt({ x, y }, way);
    return `swipe ${words} by ${JSON.stringify(way)}`;
  };

  const tapThenSwipe = async () => {
    const { x, y, words, testID } = await aim();
    await finger.tapAt({ x, y });
    await sleep(200 + random(150));
    const cardThere = () =>
      page.evaluate((spot) => window.eyes.swipeableAt(spot), { x, y });
    const card = x > 100 && (await cardThere());
    await finger.swipeAt({ x, y }, { dx: -x * 0.95 });
    // The swipe took hold, unless something else has come in front meanwhile.
    if (card)
      user.expect(await cardThere(), 'a swipe was swallowed').not.toBe(card);
    return `tap ${words || testID}, then swipe`;
  };

  const expireUnderFinger = async () => {
    const call = pick(
      (await controls()).filter(({ words }) => /^Call Name/.test(words)),
    );
    const [soonest] = activeContacts((await look()).contacts);
    if (!call || !soonest) return tap();
    const ms =
      Math.max(0, Date.parse(soonest.expiresAt) - Date.now() - skipped) +
      MINUTE;
    skipped += ms;
    await page.evaluate(
      ([words, by]) => {
        window.eyes.expectShift(words);
        return window.phone.skip(by);
      },
      [call.words, ms],
    );
    await finger.tapAt({ x: call.x, y: call.y });
    return `${soonest.name} expires under ${call.words}`;
  };

  const skip = async () => {
    const ms = pick([MINUTE, HOUR, DAY, 4 * DAY, -HOUR]);
    skipped += ms;
    await phone.skip(ms);
    return `skip ${ms} ms`;
  };

  const steps = [
    [doubleTap, 9],
    [tap, 5],
    [type, 3],
    [swipe, 2],
    [tapThenSwipe, 2],
    [expireUnderFinger, 1],
    [tapNotification, 2],
    [skip, 1],
  ].flatMap(([step, weight]) => Array(weight).fill(step));

  return {
    async step() {
      const inNewForm = await page.evaluate(
        () => document.activeElement.ariaLabel === 'Name',
      );
      return (inNewForm && random(4) > 0 ? type : pick(steps))();
    },

    /** Finds the way back to Quick add, whatever is open. */
    async proveAlive() {
      const EXITS = [
        /^Discard$/,
        /^backdrop$/,
        /back$/i,
        /^add-contact$/,
        /^tab-active$/,
        // It may lie over the backdrop.
        /^toast$/,
      ];
      for (let tries = 0; tries < 20; tries += 1) {
        // Each is a new tap, and not the second half of the last.
        await finger.outlastLastTap();
        let still;
        let exit;
        await user.until(async () => {
          still = await controls();
          exit = EXITS.map((pattern) =>
            still.find(
              ({ words, testID }) =>
                pattern.test(words) || pattern.test(testID),
            ),
          ).find(Boolean);
          user.expect(exit, 'a way out').toBeDefined();
        });
        // A row that is swiped open hides the add button.
        const { x, y } =
          (exit.testID === 'tab-active' &&
            tries > 10 &&
            still.find(({ words }) => words === 'Call')) ||
          exit;
        await finger.tapAt({ x, y });
        if (exit.testID === 'add-contact') return user.see('New contact');
      }
      throw new Error('There is no way back to Quick add');
    },
  };
};
