import { ScrollView } from 'react-native';
import { TryAgain } from '../../components/Buttons/TryAgain';
import { BusyMark } from '../../components/Notices/BusyMark';
import { EmptyState } from '../../components/Notices/EmptyState';
import { REFUSAL_MESSAGES } from '../../config/messages';
import { useSettled } from '../../hooks/useSettled';
import { useApp, useAppState } from '../../providers/AppProvider';

const PROBLEMS = {
  slow: {
    icon: 'timer-sand',
    title: 'Storage is slow',
    hint: 'Your contacts open as soon as it answers. Nothing has been changed.',
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: REFUSAL_MESSAGES.unreadable,
    hint: 'Nothing has been changed or removed.',
  },
  'newer-format': {
    icon: 'database-alert-outline',
    title: REFUSAL_MESSAGES['newer-format'],
    hint: 'They were saved by a newer version of the app, and are left untouched.',
  },
};

const problemOf = ({ openFailure, slowCalls }) =>
  PROBLEMS[openFailure ?? (slowCalls.length > 0 && 'slow')];

/** Stands in for the screens until the stored data is open. */
export const UnopenedScreen = () => {
  const { readAgain } = useApp();
  const problem = useAppState(problemOf);
  // An ordinary launch is over before a spinner would show.
  const waited = useSettled('opening', { settledAtFirst: false });
  if (!problem) return waited && <BusyMark text="Opening your contacts…" />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState {...problem}>
        <TryAgain onTry={readAgain} />
      </EmptyState>
    </ScrollView>
  );
};
