import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { FREE_ACTIVE_CONTACTS } from '../../config/limits';
import { useAppState } from '../../providers/AppProvider';
import { activeContacts } from '../../rules/lists';
import { usePremium } from '../../sheets/premium/usePremium';

const describeUse = ({ data }) =>
  `${activeContacts(data.contacts).length} of ${FREE_ACTIVE_CONTACTS} active contacts`;

const describePlan = (state) => {
  const plan = state.data.settings.premiumActive
    ? 'Unlimited active contacts and custom extends.'
    : `${describeUse(state)}.`;
  return state.billingUnreachable
    ? `${plan} The store could not be reached to check this.`
    : plan;
};

/** Takes the place of the Premium group in a build that sells nothing. */
export const LimitGroup = () => (
  <Group title="Contacts">
    <GroupRow
      icon="account-clock-outline"
      title={useAppState(describeUse)}
      caption="The Archive has no limit."
    />
  </Group>
);

export const PremiumGroup = () => {
  const { upgrade } = useSettingsCommands();
  const { restore, isPaid, progress } = usePremium();
  const active = useAppState(({ data }) => data.settings.premiumActive);
  return (
    <Group title="Premium">
      <GroupRow
        icon={active ? 'star' : 'star-outline'}
        title={active ? 'Premium is active' : 'Free plan'}
        caption={useAppState(describePlan)}
      />
      {progress && <GroupRow {...progress} />}
      {!active && !isPaid && (
        <GroupRow icon="cart-outline" title="Buy Premium" onPress={upgrade} />
      )}
      <GroupRow icon="restore" title="Restore purchases" onPress={restore} />
    </Group>
  );
};
