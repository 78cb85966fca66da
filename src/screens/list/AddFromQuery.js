import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { labelById } from '../../config/labels';
import { draftFromWords } from '../../rules/search/query';

const Centered = styled(Button)`
  align-self: center;
`;

/** Offers to save what was typed. It steps back when there is anyone to show. */
export const AddFromQuery = ({ search: { words, chip, rows }, onAdd }) => (
  <Centered
    icon="plus"
    label="Add as a new contact"
    kind={rows.length > 0 ? 'plain' : 'filled'}
    onPress={() =>
      onAdd({ ...draftFromWords(words), labelId: labelById(chip)?.id })
    }
  />
);
