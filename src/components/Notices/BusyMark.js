import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';
import { LiveRegion } from './LiveRegion';

const CENTERED = { position: 'absolute', inset: 0, justifyContent: 'center' };

const Pill = styled(Row)`
  align-self: center;
  padding: 12px 20px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: 50px;
  background-color: ${({ theme }) => theme.colors.page};
`;

/** A spinner over the middle of its parent, while there is a `text` for it. */
export const BusyMark = ({ text }) => {
  const { colors } = useTheme();
  return (
    <LiveRegion text={text} pointerEvents="none" style={CENTERED}>
      {text && (
        <Pill>
          <ActivityIndicator aria-label="Working" color={colors.accent} />
          <Text $bold>{text}</Text>
        </Pill>
      )}
    </LiveRegion>
  );
};
