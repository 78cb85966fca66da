import styled from 'styled-components/native';
import { Caption } from '../Texts/Caption';
import { Column } from './Column';

const Rows = styled.View`
  border-radius: ${({ theme }) => theme.radius}px;
  overflow: hidden;
  gap: 2px;
`;

export const Group = ({ title, children }) => (
  <Column>
    {title && <Caption role="heading">{title}</Caption>}
    <Rows>{children}</Rows>
  </Column>
);
