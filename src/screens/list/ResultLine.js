import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { Row } from '../../components/Layout/Row';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { ALL_LABELS } from '../../rules/search/search';
import { counted } from '../../rules/wording';

const Line = styled(Row)`
  min-height: ${({ theme, $open }) => ($open ? theme.touch : 0)}px;
  padding: 0px 12px;
  row-gap: 0px;
  align-content: center;
`;

/** The result count, and the way to every match that is out of sight. */
export const ResultLine = ({ search, otherTab, onLiftChip, onOpenOther }) => {
  const { filtering, shown, chip, words, counts, otherTabCounts } = search;
  const summary = filtering ? counted(shown.length, 'result') : '';

  const underOtherChips = counts[ALL_LABELS] - shown.length;
  // If the chip hides all that the query finds over there, go without it.
  const chipThere =
    otherTabCounts[chip] || words.length === 0 ? chip : ALL_LABELS;
  const inOtherTab = otherTabCounts[chipThere];

  return (
    <Line $wrap $justify="space-between" $open={filtering}>
      <LiveRegion role="status" text={summary}>
        {filtering && (
          <Text $size="small" $tone="muted">
            {summary}
          </Text>
        )}
      </LiveRegion>
      {underOtherChips > 0 && (
        <Button
          kind="plain"
          icon="filter-off-outline"
          label={`${underOtherChips} more under other labels`}
          onPress={onLiftChip}
        />
      )}
      {inOtherTab > 0 && (
        <Button
          kind="plain"
          icon="arrow-right"
          label={`${inOtherTab} more in ${otherTab}`}
          onPress={() => onOpenOther(chipThere)}
        />
      )}
    </Line>
  );
};
