import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';
import { closeOpenRow, noteRowClosed, noteRowOpening } from './openRow';
import { ROW_ACTIONS, SwipeActions } from './SwipeActions';
import { SwipeFrame } from './SwipeFrame';

const ACCESSIBILITY_ACTIONS = ROW_ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

export const ActiveRow = memo(function ActiveRow({ commands, ...card }) {
  const { contact } = card;
  const swipeable = useRef();
  const [swiped, setSwiped] = useState(false);
  const onOpening = useCallback(() => {
    setSwiped(true);
    noteRowOpening(swipeable);
  }, []);
  const onClosed = useCallback(() => {
    setSwiped(false);
    noteRowClosed(swipeable);
  }, []);

  // A row that goes, or is reused for another contact, is no longer open.
  useLayoutEffect(() => {
    if (!swiped) return undefined;
    const frame = swipeable.current;
    return () => {
      frame.reset();
      onClosed();
    };
  }, [swiped, contact.id, onClosed]);

  const runAction = (name) => {
    swipeable.current.close();
    commands[name](contact);
  };

  // Letting go of a swipe also presses whatever is under the finger.
  const press = (command) => () => {
    if (swiped) return;
    closeOpenRow();
    command(contact);
  };

  return (
    <SwipeFrame
      ref={swipeable}
      onOpening={onOpening}
      onClosed={onClosed}
      actions={
        <SwipeActions contact={swiped && contact} onAction={runAction} />
      }
    >
      <ContactCard
        {...card}
        subject={contact.id}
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
          ground="page"
          subject={contact.id}
          onPress={press(commands.call)}
        />
      </ContactCard>
    </SwipeFrame>
  );
});
