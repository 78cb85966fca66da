import { css } from 'styled-components/native';

/** A circle `$size` across, with its content in the middle. */
export const circle = css`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
`;
