import { Button } from '../../components/Buttons/Button';
import { Banner } from '../../components/Notices/Banner';
import { useDates } from '../../hooks/useDates';
import { sentence } from '../../rules/wording';

export const ReminderBanner = ({ contact, commands, onDismiss }) => (
  <Banner
    testID="reminder-banner"
    icon="bell-ring-outline"
    text={`${contact.name} expires on ${sentence(useDates().moment(contact.expiresAt))} Keep this contact?`}
  >
    <Button
      testID="detail-extend"
      label="Extend"
      tone="warning"
      onPress={() => commands.renew(contact)}
    />
    <Button
      testID="detail-save-to-phone"
      label="Save to phone"
      tone="warning"
      kind="outlined"
      onPress={async () => {
        if (await commands.saveToPhone(contact)) onDismiss();
      }}
    />
    <Button label="Let it go" tone="warning" kind="plain" onPress={onDismiss} />
  </Banner>
);
