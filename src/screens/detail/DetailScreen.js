import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContactCommands } from '../../commands/useContactCommands';
import { Column } from '../../components/Layout/Column';
import { Caption } from '../../components/Texts/Caption';
import { useContact } from '../../hooks/useContact';
import { useAppState } from '../../providers/AppProvider';
import { isActive, timelineOf } from '../../rules/lists';
import { expiryOf } from '../../rules/expiry';
import { DetailActions } from './DetailActions';
import { Facts } from './Facts';
import { Identity } from './Identity';
import { ReminderBanner } from './ReminderBanner';
import { TimelineEntry } from './TimelineEntry';

export const DetailScreen = ({ route, navigation }) => {
  // `remindedOf` is the expiry that a tapped reminder spoke of, and `tapNumber`
  // tells that tap from any other.
  const { contactId, remindedOf, tapNumber } = route.params;
  const commands = useContactCommands();
  const events = useAppState(({ data }) => data.events);
  const { bottom } = useSafeAreaInsets();
  const contact = useContact(contactId);
  const [dismissed, setDismissed] = useState();
  const timeline = useMemo(
    () => timelineOf(events, contactId),
    [events, contactId],
  );

  const focused = useIsFocused();
  useEffect(() => {
    if (!contact && focused) navigation.goBack();
  }, [contact, focused, navigation]);
  if (!contact) return null;

  const reminded =
    tapNumber !== dismissed &&
    isActive(contact) &&
    remindedOf === expiryOf(contact);
  return (
    <FlatList
      // Another contact or notification starts at the top, with new buttons.
      key={`${contactId} ${tapNumber}`}
      testID="contact-detail"
      data={timeline}
      renderItem={({ item }) => <TimelineEntry event={item} />}
      windowSize={7}
      contentContainerStyle={{ padding: 12, paddingBottom: bottom + 24 }}
      ListHeaderComponent={
        <Column $gap={14}>
          {reminded && (
            <ReminderBanner
              contact={contact}
              commands={commands}
              onDismiss={() => setDismissed(tapNumber)}
            />
          )}
          <Identity contact={contact} />
          <DetailActions
            contact={contact}
            commands={commands}
            reminded={reminded}
          />
          <Facts contact={contact} />
          <Caption role="heading">Activity</Caption>
        </Column>
      }
    />
  );
};
