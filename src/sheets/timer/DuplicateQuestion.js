import { Button } from '../../components/Buttons/Button';
import { Dialog } from '../../components/Modals/Dialog';
import { Text } from '../../components/Texts/Text';
import { useOwnOverlay } from '../../providers/OverlayProvider';

/** Before a restore. Answers 'open' or 'restore'. */
export const DuplicateQuestion = ({ contact, duplicate }) => {
  const { close } = useOwnOverlay();
  return (
    <Dialog title={`Restore ${contact.name}?`}>
      <Text>This number is already saved as {duplicate.name}</Text>
      <Button label="Open existing" onPress={() => close('open')} />
      <Button
        testID="confirm"
        label="Restore anyway"
        kind="outlined"
        onPress={() => close('restore')}
      />
      <Button label="Cancel" kind="plain" onPress={() => close(false)} />
    </Dialog>
  );
};
