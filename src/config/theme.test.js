import { commons } from 'axe-core';
import { LABELS } from './labels';
import { darkTheme, lightTheme } from './theme';

const { Color, getContrast } = commons.color;
const contrast = (...pair) =>
  getContrast(...pair.map((hex) => new Color().parseString(hex)));

test.each([lightTheme, darkTheme])(
  'text has 4.5:1 on its ground (dark: $dark)',
  ({ colors }) => {
    const pairs = [
      ...['text', 'muted', 'accent', 'success', 'warning', 'danger'].flatMap(
        (ink) =>
          ['page', 'card', 'warningCard'].map((ground) => [
            colors[ink],
            colors[ground],
          ]),
      ),
      ...LABELS.map(({ color }) => [colors.onLabel, color]),
      [colors.onToast, colors.toast],
      [colors.onToast, colors.failureToast],
      [colors.toastAction, colors.toast],
      [colors.onHighlight, colors.highlight],
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  },
);
