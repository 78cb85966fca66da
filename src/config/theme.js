export const TEXT_SIZES = {
  tab: 11,
  caption: 13,
  small: 14,
  body: 16,
  large: 18,
  title: 20,
  header: 24,
};

/** The most that text grows where it cannot scroll. iOS would go up to 3.57. */
export const PINNED_TEXT_SCALE = 1.3;

const shape = { radius: 10, touch: 44, textSizes: TEXT_SIZES };

export const lightTheme = {
  ...shape,
  dark: false,
  colors: {
    page: '#FFFFFF',
    card: '#EFEFEF',
    text: '#414A62',
    muted: '#5F6472',
    accent: '#5C6C92',
    line: '#D5D7DE',
    outline: '#858CA0',
    success: '#1E7A34',
    warning: '#855300',
    warningCard: '#FFF3D6',
    danger: '#B3261E',
    highlight: '#FFDF7E',
    onHighlight: '#1C1C1C',
    onLabel: '#FFFFFF',
    toast: '#2F364A',
    failureToast: '#B3261E',
    onToast: '#FFFFFF',
    toastAction: '#C5D3EC',
  },
};

export const darkTheme = {
  ...shape,
  dark: true,
  colors: {
    page: '#121212',
    card: '#1C1C1C',
    text: '#F9FAFB',
    muted: '#A9AEB8',
    accent: '#9DB1D0',
    line: '#33363C',
    outline: '#6C7484',
    success: '#66BB6A',
    warning: '#FFC107',
    warningCard: '#2E2510',
    danger: '#FF8A80',
    highlight: '#FFDF7E',
    onHighlight: '#1C1C1C',
    onLabel: '#FFFFFF',
    toast: '#33363C',
    failureToast: '#7A1D17',
    onToast: '#F9FAFB',
    toastAction: '#C5D3EC',
  },
};
