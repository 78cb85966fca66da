import { Button } from '../../components/Buttons/Button';
import { Banner } from '../../components/Notices/Banner';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp, useAppState } from '../../providers/AppProvider';

export const DamageNotice = () => {
  const app = useApp();
  const attempt = useAttempt();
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
          onPress={() => attempt(app.acknowledgeDamage)}
        />
      </Banner>
    )
  );
};
