import { useState } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { counted } from '../../rules/wording';
import { LiveRegion } from '../Notices/LiveRegion';
import { Text } from '../Texts/Text';
import { Button } from './Button';

/** For a failure that goes once `onTry` works. Until then it counts the tries. */
export const TryAgain = ({ onTry, ...props }) => {
  const [busy, run] = useBusy();
  const [tries, setTries] = useState(1);
  const tryAgain = async () => {
    await onTry();
    setTries((count) => count + 1);
  };
  const note = tries > 1 && `Still failing after ${counted(tries, 'attempt')}`;
  return (
    <>
      <Button
        {...props}
        label={busy ? 'Trying…' : 'Try again'}
        disabled={busy}
        onPress={() => run(tryAgain)}
      />
      {/* Room for the note keeps the button from moving under the thumb. */}
      <LiveRegion text={note} style={{ minHeight: 20 }}>
        {note && (
          <Text $size="small" $tone="muted" $center>
            {note}
          </Text>
        )}
      </LiveRegion>
    </>
  );
};
