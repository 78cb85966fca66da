import { Fragment } from 'react';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { EmptyState } from '../../components/Notices/EmptyState';
import { Caption } from '../../components/Texts/Caption';
import { labelById } from '../../config/labels';
import { draftFromWords } from '../../rules/search/query';

export const NoMatches = ({ search, renderSuggestion, onClear, onAdd }) => {
  const { words, chip, suggestions } = search;
  const draft = { ...draftFromWords(words), labelId: labelById(chip)?.id };
  return (
    <Column $gap={10}>
      <EmptyState title="Nothing matches">
        <Button label="Clear filters" kind="outlined" onPress={onClear} />
      </EmptyState>
      {suggestions.length > 0 && <Caption>Did you mean</Caption>}
      {suggestions.map((contact, place) => (
        <Fragment key={place}>{renderSuggestion(contact)}</Fragment>
      ))}
      {words.length > 0 && (
        <Button
          icon="plus"
          label="Add as a new contact"
          onPress={() => onAdd(draft)}
        />
      )}
    </Column>
  );
};
