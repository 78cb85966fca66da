import styled from 'styled-components/native';
import { TIMERS } from '../../config/timers';
import { useAppState } from '../../providers/AppProvider';
import { expiryFrom, reminderTime } from '../../rules/expiry';
import { formatDay, formatMoment } from '../../rules/wording';
import { Touchable } from '../Buttons/Touchable';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { Caption } from '../Texts/Caption';
import { Text } from '../Texts/Text';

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

const describeOutcome = ({ now, data, notificationPermission }, timer) => {
  const expiry = expiryFrom(now, timer);
  const remindAt = reminderTime(expiry);
  let reminder = `Reminder on ${formatDay(remindAt, now)}.`;
  if (remindAt <= now) reminder = 'No reminder.';
  else if (
    !data.settings.remindersEnabled ||
    notificationPermission === 'denied'
  ) {
    reminder = 'No reminder: they are turned off.';
  }
  return `Expires ${formatMoment(expiry, now)}. ${reminder}`;
};

export const TimerControl = ({ value, onChange }) => (
  <Column $gap={6}>
    <Caption>Keep for</Caption>
    <Track $gap={0} $wrap role="radiogroup" aria-label="Keep for">
      {TIMERS.map((timer) => (
        <Segment
          key={timer.id}
          testID={`timer-${timer.id}`}
          role="radio"
          aria-checked={timer === value}
          $chosen={timer === value}
          onPress={() => onChange(timer)}
        >
          <Text
            $size={15}
            $bold
            $center
            $tone={timer === value ? 'page' : 'text'}
          >
            {timer.name}
          </Text>
        </Segment>
      ))}
    </Track>
    <Text $size={13} $tone="muted">
      {useAppState((state) => describeOutcome(state, value))}
    </Text>
  </Column>
);
