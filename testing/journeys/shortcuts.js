import { MINUTE } from '../records';

const ICON_GLYPHS = /[\u{F0000}-\u{FFFFD}]/gu;

/** Steps that many journeys share, built on either driver. */
export const withShortcuts = (user) => {
  const { expect, until, phone } = user;

  const texts = async (id) =>
    (await user.texts(id)).map((text) => text.replace(ICON_GLYPHS, ''));

  const fillIn = async (name, number, timer, label) => {
    await user.tap('add-contact');
    await user.type('name-input', name);
    await user.type('phone-input', number);
    if (timer) await user.tap(`timer-${timer}`);
    if (label) await user.tap(`label-${label}`);
  };

  /** The elements with that testID contain these texts, in this order. */
  const seeList = (id, ...parts) =>
    until(async () =>
      expect(await texts(id)).toEqual(
        parts.map((part) =>
          part instanceof RegExp
            ? expect.stringMatching(part)
            : expect.stringContaining(part),
        ),
      ),
    );

  return {
    ...user,
    texts,
    fillIn,
    seeList,
    see: (text) =>
      until(async () => expect(await user.countText(text)).toBeGreaterThan(0)),
    seeNo: (text) =>
      until(async () => expect(await user.countText(text)).toBe(0)),
    seeRows: (...parts) => seeList('contact-row', ...parts),
    seeTimeline: (...parts) => seeList('timeline-entry', ...parts),
    seeFact: (text) =>
      until(async () => expect(await texts('fact')).toContain(text)),
    openRow: (name) => user.press(new RegExp(`^${name},`)),

    async add(...entry) {
      await fillIn(...entry);
      await user.tap('save-contact');
      await seeList('save-contact');
    },

    async startWith(data) {
      await phone.seed(data);
      await user.restart();
    },

    /** Waits for exactly these kinds to be pending, and returns them. */
    async seePending(...kinds) {
      await until(async () =>
        expect((await phone.pending()).map(({ kind }) => kind)).toEqual(kinds),
      );
      return phone.pending();
    },

    /** Allows for the real time that a journey takes. */
    expectAbout: (isoTime, time) =>
      expect(Math.abs(Date.parse(isoTime) - time)).toBeLessThan(2 * MINUTE),
  };
};
