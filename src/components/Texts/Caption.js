import { Text } from './Text';

/** The small bold line above an input or a group. */
export const Caption = (props) => (
  <Text $size="caption" $bold $tone="accent" {...props} />
);
