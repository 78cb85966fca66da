import styled from 'styled-components/native';
import { Caption } from '../../components/Texts/Caption';
import { useDates } from '../../hooks/useDates';
import { useAppState } from '../../providers/AppProvider';
import { isActive } from '../../rules/lists';
import { describeStatus } from '../../rules/wording';
import { ActiveRow } from './ActiveRow';
import { ArchivedRow } from './ArchivedRow';
import { TABS } from './tabs';

const GROUPS = {
  best: { heading: 'Best matches' },
  inside: { heading: 'Partial matches' },
  otherLabels: { heading: 'More under other labels', testID: 'elsewhere-row' },
  otherTab: { testID: 'elsewhere-row' },
  close: { heading: 'Close matches', testID: 'suggestion-row' },
};

const Heading = styled(Caption)`
  padding: 4px 2px 0px;
`;

/** A card or a heading, from a row of rows.js. */
export const ListRow = ({
  row: { contact, group, month },
  tab,
  openRow,
  ...rest
}) => {
  const now = useAppState((state) => state.now);
  const dates = useDates();
  const { heading = TABS[tab].otherHeading, testID = 'contact-row' } =
    GROUPS[group] ?? {};

  if (!contact) {
    return (
      <Heading testID="list-heading" role="heading" aria-level={2}>
        {group ? heading : dates.month(month)}
      </Heading>
    );
  }
  const card = {
    testID,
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
