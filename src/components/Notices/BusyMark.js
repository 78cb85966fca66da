import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

const Centered = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  align-items: center;
  justify-content: center;
`;

const Pill = styled(Row)`
  padding: ${({ $roomy }) => ($roomy ? '12px 20px' : '6px')};
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: 50px;
  background-color: ${({ theme }) => theme.colors.page};
`;

/** A spinner over the middle of its parent, with `text` beside it if given. */
export const BusyMark = ({ text }) => (
  <Centered pointerEvents="none">
    <Pill $roomy={Boolean(text)}>
      <ActivityIndicator
        aria-label="Working"
        color={useTheme().colors.accent}
      />
      {text && <Text $bold>{text}</Text>}
    </Pill>
  </Centered>
);
