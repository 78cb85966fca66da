import styled from 'styled-components/native';
import { Caption } from '../../components/Texts/Caption';
import { isActive } from '../../rules/lists';
import { underChip } from '../../rules/search/search';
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
export const ListRow = ({ row, tab, chip, openId, setOpenId, ...rest }) => {
  const { contact, group, month } = row;
  if (!contact) {
    return (
      <Heading testID="list-heading" role="heading" aria-level={2}>
        {month ?? HEADINGS[group] ?? TABS[tab].otherHeading}
      </Heading>
    );
  }
  const isOwn =
    isActive(contact) === (tab === 'Active') && underChip(contact, chip);
  const matchId = isOwn ? 'contact-row' : 'elsewhere-row';
  const testID = group === 'close' ? 'suggestion-row' : matchId;
  const card = { contact, testID, ...rest };
  if (!isActive(contact)) return <ArchivedRow {...card} />;
  return (
    <ActiveRow {...card} isOpen={openId === row.id} setOpenId={setOpenId} />
  );
};
