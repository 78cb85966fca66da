import { weakMapMemoize } from 'reselect';
import styled from 'styled-components/native';
import { labelById } from '../../config/labels';
import { useStatus } from '../../hooks/useStatus';
import { useRegion } from '../../providers/AppProvider';
import { isActive } from '../../rules/lists';
import { formatPhone } from '../../rules/numbers/format';
import { highlightName, highlightPhone } from '../../rules/search/highlight';
import { Touchable } from '../Buttons/Touchable';
import { Avatar } from '../Icons/Avatar';
import { Row } from '../Layout/Row';
import { Highlighted } from '../Texts/Highlighted';
import { Text } from '../Texts/Text';
import { ContactStatus } from './ContactStatus';

const Surface = styled(Row)`
  padding-right: 9px;
  border-radius: ${({ theme }) => theme.radius}px;
  border: 1px solid
    ${({ theme, $fill }) => theme.colors[$fill === 'page' ? 'line' : $fill]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Main = styled(Touchable)`
  flex: 1;
  gap: 3px;
  padding: 9px 10px 9px 67px;
`;

// Over the button rather than in it, so initials are no part of its name.
const AvatarSlot = styled.View`
  position: absolute;
  left: 9px;
`;

// Parsing is slow, and cards come and go as a query is typed.
const shownPhone = weakMapMemoize(({ phone }, region) =>
  formatPhone(phone, region),
);

/** `words` are the query's, to highlight. `children` is the button at the right. */
export const ContactCard = ({ contact, words, testID, children, ...press }) => {
  const { name, phone, labelId } = contact;
  const quiet = !isActive(contact);
  const timer = useStatus(contact);
  const activeFill = timer.soon ? 'warningCard' : 'card';
  const region = useRegion();
  const shown = shownPhone(contact, region);
  const spoken = [name, shown, labelById(labelId)?.name, timer.status];
  return (
    <Surface testID={testID} $fill={quiet ? 'page' : activeFill} $gap={0}>
      <Main aria-label={spoken.filter(Boolean).join(', ')} {...press}>
        <Text $bold $tone={quiet ? 'muted' : 'text'}>
          <Highlighted runs={highlightName(name, words)} />
        </Text>
        <Text $tone={quiet ? 'muted' : 'accent'}>
          <Highlighted runs={highlightPhone(shown, phone, words, region)} />
        </Text>
        <ContactStatus labelId={labelId} quiet={quiet} {...timer} />
      </Main>
      <AvatarSlot pointerEvents="none">
        <Avatar name={name} labelId={labelId} quiet={quiet} />
      </AvatarSlot>
      {children}
    </Surface>
  );
};
