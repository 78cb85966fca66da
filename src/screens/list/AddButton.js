import styled from 'styled-components/native';
import { useStore as useSelected } from 'zustand';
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

/** Steps aside for a swiped row, whose actions it could cover. */
export const AddButton = ({ openRow, onPress }) =>
  useSelected(openRow.state, ({ row }) => !row) && (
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
