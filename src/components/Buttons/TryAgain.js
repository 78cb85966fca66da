import { useState } from 'react';
import { LiveRegion } from '../Notices/LiveRegion';
import { Text } from '../Texts/Text';
import { Button } from './Button';

/** For a problem that goes once `onTry` works. Until then it counts the tries. */
export const TryAgain = ({ onTry, ...props }) => {
  const [tries, setTries] = useState(1);
  const tryAgain = async () => {
    await onTry();
    setTries((count) => count + 1);
  };
  const note = tries > 1 && `Tried ${tries} times`;
  return (
    <>
      <Button {...props} label="Try again" onPress={tryAgain} />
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
