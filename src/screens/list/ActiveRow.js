import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';
import { ROW_ACTIONS, SwipeActions } from './SwipeActions';
import { SwipeFrame } from './SwipeFrame';

const ACCESSIBILITY_ACTIONS = ROW_ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

export const ActiveRow = memo(function ActiveRow({
  commands,
  openRow,
  justMoved,
  ...card
}) {
  const { contact } = card;
  const swipeable = useRef();
  const [swiped, setSwiped] = useState(false);
  const onOpening = useCallback(() => {
    setSwiped(true);
    openRow.noteOpening(swipeable);
  }, [openRow]);
  const onClosed = useCallback(() => {
    setSwiped(false);
    openRow.noteClosed(swipeable);
  }, [openRow]);

  // A row that goes is no longer open.
  useEffect(() => onClosed, [onClosed]);

  // The row stays open meanwhile, so that its button can show that it is busy.
  const runAction = async (name) => {
    await commands[name](contact);
    swipeable.current?.close();
  };

  // Letting go of a swipe also presses whatever is under the finger.
  const press = (command) => () => {
    if (swiped) return undefined;
    openRow.close();
    return command(contact);
  };

  return (
    <SwipeFrame
      ref={swipeable}
      onOpening={onOpening}
      onClosed={onClosed}
      actions={
        <SwipeActions
          contact={swiped && contact}
          justMoved={justMoved}
          onAction={runAction}
        />
      }
    >
      <ContactCard
        {...card}
        onPress={press(commands.show)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          commands[nativeEvent.actionName](contact)
        }
      >
        <IconButton
          icon="phone"
          label={`Call ${contact.name}`}
          tone="success"
          dials
          fill="page"
          justMoved={justMoved}
          onPress={press(commands.call)}
        />
      </ContactCard>
    </SwipeFrame>
  );
});
