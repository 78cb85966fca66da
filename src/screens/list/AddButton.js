import styled from 'styled-components/native';
import { IconButton } from '../../components/Buttons/IconButton';

const SIZE = 60;
const MARGIN = 16;

/** How far it reaches into the list from the bottom and from the right. */
export const ADD_BUTTON_REACH = SIZE + MARGIN;

const Floating = styled(IconButton)`
  position: absolute;
  right: ${MARGIN}px;
  bottom: ${MARGIN}px;
  box-shadow: 0px 2px 8px rgba(0, 0, 0, 0.35);
`;

export const AddButton = ({ onPress }) => (
  <Floating
    testID="add-contact"
    icon="plus"
    label="Add contact"
    size={SIZE}
    tone="page"
    fill="accent"
    onPress={onPress}
  />
);
