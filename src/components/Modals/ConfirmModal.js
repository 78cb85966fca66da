import { useState } from 'react';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { Button } from '../Buttons/Button';
import { Field } from '../Inputs/Field';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';
import { Dialog } from './Dialog';

/** Answers true or false. With `wordToType`, that word has to be typed first. */
export const ConfirmModal = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  wordToType,
}) => {
  const [typed, setTyped] = useState('');
  const { close } = useOwnOverlay();
  return (
    <Dialog title={title}>
      <Text>{message}</Text>
      {wordToType && (
        <Field
          testID="confirm-input"
          label={`Type ${wordToType} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoFocus
        />
      )}
      <Row $wrap $justify="flex-end">
        <Button
          label={cancelLabel}
          kind="outlined"
          onPress={() => close(false)}
        />
        <Button
          testID="confirm"
          label={confirmLabel}
          tone={destructive ? 'danger' : 'accent'}
          disabled={
            Boolean(wordToType) && typed.trim().toUpperCase() !== wordToType
          }
          onPress={() => close(true)}
        />
      </Row>
    </Dialog>
  );
};
