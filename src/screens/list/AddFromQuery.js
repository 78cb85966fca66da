import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { labelById } from '../../config/labels';
import { useRegion } from '../../providers/AppProvider';
import { draftFrom } from '../../rules/numbers/draft';

const Centered = styled(Button)`
  align-self: center;
`;

/** Offers to save what was typed. It steps back when there is anyone to show. */
export const AddFromQuery = ({ search: { query, chip, rows }, onAdd }) => {
  const region = useRegion();
  return (
    <Centered
      icon="plus"
      label="Add as a new contact"
      kind={rows.length > 0 ? 'plain' : 'filled'}
      onPress={() =>
        onAdd({ ...draftFrom(query, region), labelId: labelById(chip)?.id })
      }
    />
  );
};
