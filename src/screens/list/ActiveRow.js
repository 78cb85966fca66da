import { memo, useEffect, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';
import { hideToast } from '../../providers/toasts';
import { ROW_ACTIONS, SwipeActions } from './SwipeActions';

// The default, half the actions' width, is out of reach from the left of a card.
const SWIPE_TO_OPEN_PX = 40;

const ACCESSIBILITY_ACTIONS = ROW_ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

/** A list has one open row at most, which it names by `setOpenId`. */
export const ActiveRow = memo(function ActiveRow(props) {
  const { commands, isOpen, setOpenId, justMoved, ...card } = props;
  const { contact } = card;
  const swipeable = useRef();
  // Also true while it slides back.
  const [swiped, setSwiped] = useState(false);

  useEffect(() => {
    if (swiped && !isOpen) swipeable.current.close();
  }, [swiped, isOpen]);

  // A row that closes or goes is no longer the open one.
  useEffect(() => {
    if (!swiped) return undefined;
    return () => setOpenId((id) => (id === contact.id ? undefined : id));
  }, [swiped, contact.id, setOpenId]);

  const onOpening = () => {
    setSwiped(true);
    setOpenId(contact.id);
    // It could cover the actions.
    hideToast();
  };

  // The row stays open meanwhile, so that its button can show that it is busy.
  const runAction = async (name) => {
    await commands[name](contact);
    swipeable.current?.close();
  };

  // Letting go of a swipe also presses whatever is under the finger.
  const press = (command) => () => {
    if (swiped) return undefined;
    setOpenId(undefined);
    return command(contact);
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={SWIPE_TO_OPEN_PX}
      onSwipeableOpenStartDrag={onOpening}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <SwipeActions
          contact={swiped && contact}
          justMoved={justMoved}
          onAction={runAction}
        />
      )}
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
    </Swipeable>
  );
});
