import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { Row } from '../../components/Layout/Row';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { describeResults } from './describeResults';
import { TABS } from './tabs';

const Line = styled(Row)`
  min-height: ${({ theme, $open }) => ($open ? theme.touch : 0)}px;
  padding: 0px 12px;
  row-gap: 0px;
  align-content: center;
`;

const Counts = styled(LiveRegion)`
  flex: 1 1 140px;
`;

/** How many match and where, which screen readers say as it changes. */
export const ResultLine = ({ tab, search, onClear, onOpenOther }) => {
  const { filtering, chip, words, counts } = search;
  const phrases = filtering ? describeResults(tab, search) : [];
  const noneHere = filtering && counts[chip] === 0;
  const nothing = noneHere && search.rows.length === 0;
  // With a query, the other tab's matches are cards in the list.
  const inOtherTab =
    filtering && words.length === 0 ? search.countOtherTab() : 0;

  return (
    <Line $wrap $open={filtering}>
      <Counts role="status" text={phrases.join(', ')}>
        {phrases.length > 0 && (
          <Text
            $size="small"
            $bold={nothing}
            $tone={nothing ? 'text' : 'muted'}
          >
            {phrases.join(' · ')}
          </Text>
        )}
      </Counts>
      {noneHere && (
        <Button kind="plain" label="Clear filters" onPress={onClear} />
      )}
      {inOtherTab > 0 && (
        <Button
          kind="plain"
          icon="arrow-right"
          label={`${inOtherTab} ${noneHere ? '' : 'more '}in ${TABS[tab].other}`}
          onPress={onOpenOther}
        />
      )}
    </Line>
  );
};
