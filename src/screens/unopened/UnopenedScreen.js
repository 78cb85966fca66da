import { ScrollView } from 'react-native';
import { Button } from '../../components/Buttons/Button';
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
      <Button label="Try again" onPress={useApp().wake} />
    </EmptyState>
  </ScrollView>
);
