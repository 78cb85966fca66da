import { TIMERS } from '../../config/timers';
import { useDates } from '../../hooks/useDates';
import { useSheet } from '../../hooks/useSheet';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useApp, useAppState } from '../../providers/AppProvider';
import { expiryFrom, expiryOf } from '../../rules/expiry';
import { isActive } from '../../rules/lists';
import { Group } from '../Layout/Group';
import { GroupRow } from '../Layout/GroupRow';
import { Text } from '../Texts/Text';
import { CustomDays } from './CustomDays';
import { Sheet } from './Sheet';

/** Extend or Restore. A tap on a timer applies it. */
export const TimerSheet = ({ contact, onDone }) => {
  const app = useApp();
  const sheet = useSheet(onDone);
  const submit = useSheetSubmit(sheet);
  const now = useAppState((state) => state.now);
  const dates = useDates();
  const extending = isActive(contact);

  const apply = (timer) =>
    submit(
      () => app.renewContact(contact.id, timer),
      extending ? 'Timer updated' : 'Contact restored',
    );

  const describe = (timer) => {
    const expiry = expiryFrom(now, timer);
    const sooner = extending && expiry < expiryOf(contact);
    const warning = sooner ? ', sooner than its current expiry' : '';
    return `Until ${dates.moment(expiry)}${warning}`;
  };

  return (
    <Sheet control={sheet} title={extending ? 'Extend' : 'Restore'}>
      <Text $tone="muted">Keep {contact.name} for this long, from now.</Text>
      <Group>
        {TIMERS.map((timer) => (
          <GroupRow
            key={timer.id}
            testID={`timer-${timer.id}`}
            icon="timer-outline"
            title={timer.name}
            caption={describe(timer)}
            onPress={() => apply(timer)}
          />
        ))}
      </Group>
      {extending && <CustomDays describe={describe} onApply={apply} />}
    </Sheet>
  );
};
