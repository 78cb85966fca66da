import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';

const Centered = styled(Button)`
  align-self: center;
`;

/** Offers to save what was typed. It is `quiet` when there are cards to look at. */
export const AddFromQuery = ({ quiet, onPress }) => (
  <Centered
    icon="plus"
    label="Add as a new contact"
    kind={quiet ? 'plain' : 'filled'}
    onPress={onPress}
  />
);
