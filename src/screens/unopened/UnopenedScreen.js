import { ScrollView } from 'react-native';
import { TryAgain } from '../../components/Buttons/TryAgain';
import { EmptyState } from '../../components/Notices/EmptyState';
import { REFUSAL_MESSAGES } from '../../config/messages';
import { useApp } from '../../providers/AppProvider';

const HINTS = {
  unreadable: 'Nothing has been changed or removed.',
  'newer-format':
    'They were saved by a newer version of the app, and are left untouched.',
};

/** Stands in front of everything while the stored data cannot be opened. */
export const UnopenedScreen = ({ reason }) => (
  <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
    <EmptyState
      icon="database-alert-outline"
      title={REFUSAL_MESSAGES[reason]}
      hint={HINTS[reason]}
    >
      <TryAgain onTry={useApp().sweep} />
    </EmptyState>
  </ScrollView>
);
