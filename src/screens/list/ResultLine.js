import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { Row } from '../../components/Layout/Row';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { counted } from '../../rules/wording';

const Line = styled(Row)`
  min-height: ${({ theme, $open }) => ($open ? theme.touch : 0)}px;
  padding: 0px 12px;
  row-gap: 0px;
  align-content: center;
`;

const Counts = styled(LiveRegion)`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
  align-items: baseline;
  column-gap: 4px;
`;

/** How many match here and elsewhere, which screen readers say as it changes. */
export const ResultLine = ({ search, otherTab, onClear, onOpenOther }) => {
  const { filtering, chip, words, counts, elsewhereCount, closeCount } = search;
  const nothing = filtering && counts[chip] === 0;
  const summary = nothing ? 'Nothing matches' : counted(counts[chip], 'result');
  const rest = [
    elsewhereCount > 0 && `${elsewhereCount} elsewhere`,
    closeCount > 0 && `${closeCount} close`,
  ].filter(Boolean);
  // With a query, the other tab's matches are cards in the list.
  const inOtherTab =
    filtering && words.length === 0 ? search.otherTotals[chip] : 0;

  return (
    <Line $wrap $justify="space-between" $open={filtering}>
      <Counts role="status" text={filtering && [summary, ...rest].join(', ')}>
        {filtering && (
          <Text
            $size="small"
            $bold={nothing}
            $tone={nothing ? 'text' : 'muted'}
          >
            {summary}
          </Text>
        )}
        {rest.length > 0 && (
          <Text $size="small" $tone="muted">
            · {rest.join(' · ')}
          </Text>
        )}
      </Counts>
      {nothing && (
        <Button kind="plain" label="Clear filters" onPress={onClear} />
      )}
      {inOtherTab > 0 && (
        <Button
          kind="plain"
          icon="arrow-right"
          label={`${inOtherTab} more in ${otherTab}`}
          onPress={onOpenOther}
        />
      )}
    </Line>
  );
};
