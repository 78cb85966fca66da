import styled from 'styled-components/native';
import { Caption } from '../../components/Texts/Caption';
import { useDates } from '../../hooks/useDates';
import { useAppState } from '../../providers/AppProvider';
import { isActive } from '../../rules/lists';
import { underChip } from '../../rules/search/search';
import { describeStatus } from '../../rules/wording';
import { ActiveRow } from './ActiveRow';
import { ArchivedRow } from './ArchivedRow';
import { TABS } from './tabs';

const HEADINGS = {
  best: 'Best matches',
  otherLabels: 'More under other labels',
  partial: 'Partial matches',
  close: 'Close matches',
};

const Heading = styled(Caption)`
  padding: 4px 2px 0px;
`;

/** A card or a heading, from a row of rows.js. */
export const ListRow = ({
  row: { contact, group, month },
  tab,
  chip,
  openRow,
  ...rest
}) => {
  const now = useAppState((state) => state.now);
  const dates = useDates();

  if (!contact) {
    return (
      <Heading testID="list-heading" role="heading" aria-level={2}>
        {group ? (HEADINGS[group] ?? TABS[tab].otherHeading) : month}
      </Heading>
    );
  }
  const isOwn =
    isActive(contact) === (tab === 'Active') && underChip(contact, chip);
  const matchId = isOwn ? 'contact-row' : 'elsewhere-row';
  const card = {
    testID: group === 'close' ? 'suggestion-row' : matchId,
    contact,
    ...describeStatus(contact, now, dates),
    ...rest,
  };
  return isActive(contact) ? (
    <ActiveRow {...card} openRow={openRow} />
  ) : (
    <ArchivedRow {...card} />
  );
};
