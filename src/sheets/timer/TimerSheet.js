import { useState } from 'react';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { Sheet } from '../../components/Modals/Sheet';
import { Text } from '../../components/Texts/Text';
import { TIMERS } from '../../config/timers';
import { useDates } from '../../hooks/useDates';
import { useAppState } from '../../providers/AppProvider';
import { expiryFrom, expiryOf } from '../../rules/expiry';
import { canRestoreAsBefore } from '../../rules/lifecycle';
import { isActive } from '../../rules/lists';
import { useSheet } from '../useSheet';
import { CustomDays } from './CustomDays';

/** Extend or Restore. A tap on a timer applies it. */
export const TimerSheet = ({ contact, onTimer, onAsBefore, onUpgrade }) => {
  const [days, setDays] = useState('');
  const { submit, saving, sheetProps } = useSheet({
    changed: days !== '',
    name: contact.name,
  });
  const now = useAppState((state) => state.now);
  const dates = useDates();
  // Decided once, so that no row moves under a thumb as the contact expires.
  const [offersCustom] = useState(isActive(contact));
  const extending = isActive(contact);

  const outcomeOf = (timer) => {
    const expiry = expiryFrom(now, timer);
    const until = `Until ${dates.moment(expiry)}`;
    return extending && expiry < expiryOf(contact)
      ? {
          icon: 'timer-alert-outline',
          caption: `${until}, sooner than its current expiry`,
          tone: 'muted',
        }
      : { icon: 'timer-plus-outline', caption: until, standsOut: true };
  };
  const apply = (timer) => submit(() => onTimer(timer));

  return (
    <Sheet
      title={`${extending ? 'Extend' : 'Restore'} ${contact.name}`}
      {...sheetProps}
      endsInField={offersCustom}
    >
      {canRestoreAsBefore(contact, now) && (
        <Group>
          <GroupRow
            testID="timer-as-before"
            icon="undo"
            title={`Until ${dates.moment(contact.expiresAt)}, as before`}
            onPress={() => submit(onAsBefore)}
          />
        </Group>
      )}
      <Text $tone="muted">Keep for this long, from now.</Text>
      <Group>
        {TIMERS.map((timer) => (
          <GroupRow
            key={timer.id}
            testID={`timer-${timer.id}`}
            title={timer.name}
            {...outcomeOf(timer)}
            onPress={() => apply(timer)}
          />
        ))}
      </Group>
      {offersCustom && (
        <CustomDays
          value={days}
          readOnly={saving}
          onChange={setDays}
          outcomeOf={outcomeOf}
          onApply={apply}
          onUpgrade={onUpgrade}
        />
      )}
    </Sheet>
  );
};
