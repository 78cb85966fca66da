import { TIMERS } from '../../config/timers';
import { useAttempt } from '../../hooks/useAttempt';
import { useSheet } from '../../hooks/useSheet';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useApp, useAppState } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';
import { expiryFrom, expiryOf } from '../../rules/expiry';
import { isActive } from '../../rules/lists';
import { formatMoment } from '../../rules/wording';
import { Group } from '../Layout/Group';
import { GroupRow } from '../Layout/GroupRow';
import { Text } from '../Texts/Text';
import { CustomDays } from './CustomDays';
import { Sheet } from './Sheet';

/** Extend or Restore. A tap on a timer applies it; answers true if one did. */
export const TimerSheet = ({ contact, onDone }) => {
  const app = useApp();
  const attempt = useAttempt();
  const filters = useFilters();
  const sheet = useSheet(onDone);
  const now = useAppState((state) => state.now);
  const [run] = useSingleFlight();
  const extending = isActive(contact);

  const apply = (timer) =>
    run(async () => {
      if (sheet.isClosing()) return;
      const { refused } = await attempt(
        () => app.renewContact(contact.id, timer),
        extending ? 'Timer updated' : 'Contact restored',
      );
      if (refused) return;
      filters.reveal(contact.id);
      sheet.close(true);
    });

  const describe = (timer) => {
    const expiry = expiryFrom(now, timer);
    const sooner = extending && expiry < expiryOf(contact);
    const warning = sooner ? ', sooner than its current expiry' : '';
    return `Until ${formatMoment(expiry, now)}${warning}`;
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
