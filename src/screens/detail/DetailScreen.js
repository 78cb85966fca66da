import { useEffect, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout/Column';
import { Caption } from '../../components/Texts/Caption';
import { useContactCommands } from '../../hooks/useContactCommands';
import { useAppState } from '../../providers/AppProvider';
import { contactById, isActive, timelineOf } from '../../rules/lists';
import { expiryOf } from '../../rules/expiry';
import { DetailActions } from './DetailActions';
import { Facts } from './Facts';
import { Identity } from './Identity';
import { ReminderBanner } from './ReminderBanner';
import { TimelineEntry } from './TimelineEntry';

export const DetailScreen = ({ route, navigation }) => {
  // `remindedOf` is the expiry that a tapped reminder spoke of.
  const { contactId, remindedOf } = route.params;
  const commands = useContactCommands(navigation);
  const contacts = useAppState(({ data }) => data.contacts);
  const events = useAppState(({ data }) => data.events);
  const now = useAppState((state) => state.now);
  const { bottom } = useSafeAreaInsets();
  const contact = useMemo(
    () => contactById(contacts, contactId),
    [contacts, contactId],
  );
  const timeline = useMemo(
    () => timelineOf(events, contactId),
    [events, contactId],
  );

  useEffect(() => {
    if (!contact) navigation.goBack();
  }, [contact, navigation]);
  if (!contact) return null;

  const reminded = isActive(contact) && remindedOf === expiryOf(contact);
  return (
    <FlatList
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
              onDismiss={() => navigation.setParams({ remindedOf: undefined })}
            />
          )}
          <Identity contact={contact} now={now} />
          <DetailActions contact={contact} commands={commands} />
          <Facts contact={contact} />
          <Caption role="heading">Activity</Caption>
        </Column>
      }
    />
  );
};
