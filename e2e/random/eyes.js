/**
 * Runs in the page before the app. It knows only what an owner can see: which
 * controls stand still, and what each one that is pressed says.
 */
export const installEyes = () => {
  const CONTROL =
    'button, a, input, [role=radio], [role=checkbox], [role=switch], [role=tab], [data-testid=backdrop]';
  // Every name in this test is one word, such as Name12x.
  const NAME = /Name\d+x/;
  const TIME_TO_SEE_MS = 200;

  const wordsOf = (node) =>
    (node.ariaLabel ?? node.textContent).replace(/[\u{F0000}-\u{FFFFD}]/gu, '');
  const valueOf = (scope, id) =>
    scope.querySelector(`[data-testid=${id}]`)?.value;

  // The nearest text around the control that names somebody.
  const scopeOf = (control) => {
    const own = control.closest(
      '[role=dialog], [data-testid=toast], [data-testid=contact-detail]',
    );
    let scope = own ?? control;
    while (!own && scope.id !== 'app' && !NAME.test(wordsOf(scope)))
      scope = scope.parentElement;
    return scope;
  };

  const describe = (control) => {
    const scope = scopeOf(control);
    return {
      words: wordsOf(control),
      testID: control.dataset.testid,
      name: NAME.exec(wordsOf(scope))?.[0] ?? NAME.exec(scope.textContent)?.[0],
      title: scope.role === 'dialog' ? scope.ariaLabel : undefined,
      typedName: valueOf(scope, 'name-input'),
      typedPhone: valueOf(scope, 'phone-input'),
    };
  };

  let meant = [];
  let last;
  let runStart;
  let shift;
  const isCall = (control) => /^Call Name/.test(wordsOf(control));

  // An owner means neither a hasty second tap, nor a call to someone who has only
  // just come under the finger.
  const isMeant = ({ control, pageX, pageY, timeStamp }) => {
    const repeatsWithin = (ms) =>
      timeStamp - last?.timeStamp < ms &&
      Math.hypot(pageX - last.pageX, pageY - last.pageY) < 20;
    // Whoever keeps tapping for this long means it.
    if (timeStamp - runStart >= 1500) return true;
    if (repeatsWithin(450)) return false;
    if (!isCall(control)) return true;
    const shifted = performance.now() - shift?.time < 400;
    if (shifted && wordsOf(control) !== shift.aimedAt) return false;
    return !repeatsWithin(900) || control === last.control;
  };

  addEventListener(
    'click',
    ({ target, pageX, pageY, timeStamp }) => {
      const control = target.closest(CONTROL);
      if (!control || control.tagName === 'INPUT') return;
      const click = { control, pageX, pageY, timeStamp };
      if (isMeant(click)) {
        meant.push(describe(control));
        runStart = timeStamp;
      }
      last = click;
    },
    true,
  );

  const stillSince = new WeakMap();
  const isStill = (node, { x, y }) => {
    const look = `${Math.round(x)} ${Math.round(y)} ${wordsOf(node).slice(0, 20)}`;
    if (stillSince.get(node)?.look !== look)
      stillSince.set(node, { look, time: performance.now() });
    return performance.now() - stillSince.get(node).time >= TIME_TO_SEE_MS;
  };

  const isInToast = (node) => node.closest('[data-testid=toast]');

  const controls = () =>
    [...document.querySelectorAll(`#app :is(${CONTROL})`)].flatMap((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      const backdrop = node.dataset.testid === 'backdrop';
      const point = { x: x + width / 2, y: backdrop ? 20 : y + height / 2 };
      const shown = node.contains(document.elementFromPoint(point.x, point.y));
      return isStill(node, point) && shown && !node.disabled
        ? {
            ...point,
            width,
            height: backdrop ? 0 : height,
            words: wordsOf(node),
            testID:
              node.dataset.testid ?? (isInToast(node) ? 'toast' : undefined),
          }
        : [];
    });
  setInterval(controls, 100);

  window.eyes = {
    controls,
    /** The list is about to shift under a finger aimed at those words. */
    expectShift: (aimedAt) => (shift = { aimedAt, time: performance.now() }),
    /** Whose closed, active card is at that point, with no row open. */
    swipeableAt({ x, y }) {
      const card = document
        .elementFromPoint(x, y)
        ?.closest('[data-testid$=-row]');
      const open = document.querySelector('[data-testid=swiped-name]');
      return !open && card?.querySelector('[aria-label^="Call "]')?.ariaLabel;
    },
    takeMeant() {
      const taken = meant;
      meant = [];
      return taken;
    },
  };
};
