import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Button } from '../../components/Buttons/Button';
import { Banner } from '../../components/Notices/Banner';
import { useAppState } from '../../providers/AppProvider';

export const DamageNotice = () => {
  const { acknowledgeDamage } = useSettingsCommands();
  const unseen = useAppState(({ data }) => data.settings.unseenDamage);
  return (
    unseen && (
      <Banner
        icon="alert-outline"
        text="Some saved data was damaged and could not be read. A copy of it is kept on this phone, and everything else is here."
      >
        <Button
          label="Got it"
          kind="outlined"
          tone="warning"
          onPress={acknowledgeDamage}
        />
      </Banner>
    )
  );
};
