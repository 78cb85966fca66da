import styled from 'styled-components/native';
import { SLOW_MESSAGES } from '../../config/messages';
import { useAppState } from '../../providers/AppProvider';
import { Banner } from './Banner';
import { LiveRegion } from './LiveRegion';

const Floating = styled(Banner)`
  margin: 8px 10px;
  border: 1px solid ${({ theme }) => theme.colors.warning};
`;

// Storage comes first, since it is what could cost the owner something. Until
// the data is open, UnopenedScreen speaks of it.
const slowPartOf = ({ data, slowCalls }) =>
  data &&
  Object.keys(SLOW_MESSAGES).find((name) =>
    slowCalls.some(({ part }) => part === name),
  );

/** Names the part of the phone that is slow, for as long as it is. */
export const SlowLine = () => {
  const text = SLOW_MESSAGES[useAppState(slowPartOf)];
  return (
    <LiveRegion text={text} style={{ pointerEvents: 'box-none' }}>
      {text && <Floating testID="slow-line" icon="timer-sand" text={text} />}
    </LiveRegion>
  );
};
