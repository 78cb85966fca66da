import styled from 'styled-components/native';
import { Touchable } from '../../components/Buttons/Touchable';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { Caption } from '../../components/Texts/Caption';
import { Text } from '../../components/Texts/Text';
import { TIMERS } from '../../config/timers';
import { useAppState } from '../../providers/AppProvider';
import { datesOf } from '../../rules/dates';
import { expiryFrom, reminderFor } from '../../rules/expiry';
import { sentence } from '../../rules/wording';

const Track = styled(Row)`
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  min-height: ${({ theme }) => theme.touch}px;
  padding: 0px 6px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $chosen }) =>
    $chosen ? theme.colors.accent : 'transparent'};
`;

const describeOutcome = (state, timer) => {
  const { now, data, notificationPermission } = state;
  const dates = datesOf(state);
  const expiry = expiryFrom(now, timer);
  const { at, coming } = reminderFor(expiry, data.settings, now);
  let reminder =
    at > now ? 'No reminder: they are turned off.' : 'No reminder.';
  if (coming && notificationPermission !== 'denied') {
    reminder = sentence(`Reminder on ${dates.day(at)}`);
  }
  return `Expires ${sentence(dates.moment(expiry))} ${reminder}`;
};

const Outcome = ({ timer }) => (
  <Text $size="caption" $tone="muted">
    {useAppState((state) => describeOutcome(state, timer))}
  </Text>
);

export const TimerControl = ({ value, onChange }) => (
  <Column $gap={4}>
    <Caption>Keep for</Caption>
    <Track $gap={0} $wrap role="radiogroup" aria-label="Keep for">
      {TIMERS.map((timer) => (
        <Segment
          key={timer.id}
          testID={`timer-${timer.id}`}
          role="radio"
          toggles
          aria-checked={timer === value}
          $chosen={timer === value}
          onPress={() => onChange(timer)}
        >
          <Text
            $size="small"
            $bold
            $center
            $tone={timer === value ? 'page' : 'text'}
          >
            {timer.name}
          </Text>
        </Segment>
      ))}
    </Track>
    <Outcome timer={value} />
  </Column>
);
