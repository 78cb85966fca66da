// Real touches. Unlike a locator's click, they wait for nothing, and land on
// whatever is there.
import { setTimeout as sleep } from 'node:timers/promises';
import { DOUBLE_TAP_MS } from '../src/config/waits';
import { atRest } from './rest';

const PRESS_MS = 30;
const SWIPE_STEPS = 8;

/** The middle of a control, once it is still and can be touched. */
export const aimAt = async (locator) => {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

export const createFinger = async (page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, point, time = Date.now()) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: time / 1000,
    });

  let lastTapTime = 0;
  const outlastLastTap = () =>
    sleep(lastTapTime + PRESS_MS + DOUBLE_TAP_MS + 10 - Date.now());

  /** Each is stamped with its time, as on a phone, however busy the page is. */
  const tapAt = async (point, time = Date.now()) => {
    await sleep(time - Date.now());
    lastTapTime = time;
    await Promise.all([
      send('touchStart', point, time),
      sleep(PRESS_MS).then(() => send('touchEnd', undefined, time + PRESS_MS)),
    ]);
  };

  const doubleTapAt = async ({ x, y }, gap = 200) => {
    const start = Date.now();
    await tapAt({ x, y }, start);
    await tapAt({ x: x + 3, y: y - 2 }, start + gap);
  };

  const swipeAt = async (from, { dx = 0, dy = 0 }, time = Date.now()) => {
    await sleep(time - Date.now());
    await send('touchStart', from);
    for (let step = 1; step <= SWIPE_STEPS; step += 1) {
      const share = step / SWIPE_STEPS;
      await send('touchMove', {
        x: from.x + dx * share,
        y: from.y + dy * share,
      });
    }
    // After a fling, Chromium takes the next tap only to stop it.
    await sleep(100);
    await send('touchEnd');
  };

  return {
    aim: aimAt,
    outlastLastTap,
    tapAt,
    doubleTapAt,
    swipeAt,
    down: (point) => send('touchStart', point),
    up: () => send('touchEnd'),
    tap: async (locator) => tapAt(await aimAt(locator)),
    /** Also waits for whatever the second tap might have set off. */
    async doubleTap(locator, gap) {
      const spot = await aimAt(locator);
      await outlastLastTap();
      await doubleTapAt(spot, gap);
      await atRest(page);
    },
    async swipeLeft(locator) {
      const { x, y } = await aimAt(locator);
      await swipeAt({ x: x + 90, y }, { dx: -220 });
    },
  };
};
