import styled from 'styled-components/native';

/** `$fill` takes the room that is left in the parent. */
export const Column = styled.View`
  gap: ${({ $gap = 8 }) => $gap}px;
  padding: ${({ $padding = 0 }) => $padding}px;
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
`;
