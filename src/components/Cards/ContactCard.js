import { useMemo } from 'react';
import styled from 'styled-components/native';
import { labelById } from '../../config/labels';
import { useRegion } from '../../providers/AppProvider';
import { formatPhone } from '../../rules/numbers';
import { highlightName, highlightPhone } from '../../rules/search/highlight';
import { Touchable } from '../Buttons/Touchable';
import { Avatar } from '../Icons/Avatar';
import { Row } from '../Layout/Row';
import { Highlighted } from '../Texts/Highlighted';
import { Text } from '../Texts/Text';
import { ContactStatus } from './ContactStatus';

const Surface = styled(Row)`
  padding-right: 10px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $soon }) =>
    $soon ? theme.colors.warningCard : theme.colors.card};
`;

const Main = styled(Touchable)`
  flex: 1;
  gap: 3px;
  padding: 10px 10px 10px 68px;
`;

// Over the button rather than in it, so initials are no part of its name.
const AvatarSlot = styled.View`
  position: absolute;
  left: 10px;
`;

/** `words` are the query's, to highlight. `children` is the button at the right. */
export const ContactCard = ({
  contact: { name, phone, labelId },
  status,
  soon,
  words,
  testID,
  children,
  ...press
}) => {
  const region = useRegion();
  const shown = useMemo(() => formatPhone(phone), [phone]);
  const byNumber = words.some(({ isNumber }) => isNumber);
  const spoken = [name, shown, labelById(labelId)?.name, status];
  return (
    <Surface testID={testID} $soon={soon} $gap={0}>
      <Main aria-label={spoken.filter(Boolean).join(', ')} {...press}>
        <Text $bold>
          {words.length > 0 ? (
            <Highlighted runs={highlightName(name, words)} />
          ) : (
            name
          )}
        </Text>
        <Text $tone="accent">
          {byNumber ? (
            <Highlighted runs={highlightPhone(shown, phone, words, region)} />
          ) : (
            shown
          )}
        </Text>
        <ContactStatus labelId={labelId} status={status} soon={soon} />
      </Main>
      <AvatarSlot pointerEvents="none">
        <Avatar name={name} />
      </AvatarSlot>
      {children}
    </Surface>
  );
};
