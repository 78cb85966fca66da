const STILL_FRAMES = 8;

/**
 * Resolves once the app has stood still for some frames: nothing in it was added,
 * restyled, scrolled or animated, but for spinners.
 */
export const atRest = (page) =>
  page.evaluate(async (wanted) => {
    let still = 0;
    const reset = () => (still = 0);
    const observer = new MutationObserver(reset);
    observer.observe(document.getElementById('app'), {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    addEventListener('scroll', reset, true);
    const isEnding = ({ playState, effect }) =>
      playState === 'running' && effect.getComputedTiming().endTime < Infinity;
    while (still < wanted) {
      await new Promise(requestAnimationFrame);
      still = document.getAnimations().some(isEnding) ? 0 : still + 1;
    }
    observer.disconnect();
    removeEventListener('scroll', reset, true);
  }, STILL_FRAMES);
