import { Button } from '../../components/Buttons/Button';
import { Banner } from '../../components/Notices/Banner';

export const ReminderBanner = ({ contact, commands, onDismiss }) => (
  <Banner
    testID="reminder-banner"
    icon="bell-ring-outline"
    text={`${contact.name} expires soon. Keep this contact?`}
  >
    <Button
      label="Extend"
      tone="warning"
      onPress={() => commands.renew(contact)}
    />
    <Button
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
