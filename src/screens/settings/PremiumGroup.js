import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { FREE_ACTIVE_CONTACTS } from '../../config/limits';
import { useApp, useAppState } from '../../providers/AppProvider';
import { activeContacts } from '../../rules/lists';
import { usePremium } from '../../sheets/premium/usePremium';

const describePlan = ({ data, billingUnreachable }) => {
  const count = activeContacts(data.contacts).length;
  const plan = data.settings.premiumActive
    ? 'Unlimited active contacts and custom extends.'
    : `${count} of ${FREE_ACTIVE_CONTACTS} active contacts.`;
  return billingUnreachable
    ? `${plan} This is the last known status: the store could not be reached.`
    : plan;
};

export const PremiumGroup = () => {
  const { premiumOnSale } = useApp();
  const { upgrade } = useSettingsCommands();
  const { restore, unrecorded } = usePremium();
  const active = useAppState(({ data }) => data.settings.premiumActive);
  return (
    <Group title="Premium">
      <GroupRow
        icon={active ? 'star' : 'star-outline'}
        title={active ? 'Premium is active' : 'Free plan'}
        caption={useAppState(describePlan)}
      />
      {unrecorded && (
        <GroupRow
          icon="alert-outline"
          tone="warning"
          title="Premium is paid for"
          caption="It is not recorded on this phone yet. Restore purchases to finish."
        />
      )}
      {premiumOnSale && !active && !unrecorded && (
        <GroupRow icon="cart-outline" title="Buy Premium" onPress={upgrade} />
      )}
      {premiumOnSale && (
        <GroupRow icon="restore" title="Restore purchases" onPress={restore} />
      )}
    </Group>
  );
};
