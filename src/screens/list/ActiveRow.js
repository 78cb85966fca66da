import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';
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
  const onOpening = useCallback(() => setSwiped(true), []);
  const onClosed = useCallback(() => setSwiped(false), []);

  // During a search a row is reused for whoever takes its place.
  const shownId = useRef(contact.id);
  useEffect(() => {
    if (swiped && shownId.current !== contact.id) swipeable.current.close();
    shownId.current = contact.id;
  }, [swiped, contact.id]);

  const runAction = (name) => {
    swipeable.current.close();
    commands[name](contact);
  };

  // Letting go of a swipe also presses whatever is under the finger.
  const press = (command) => () => swiped || command(contact);

  return (
    <SwipeFrame
      ref={swipeable}
      onOpening={onOpening}
      onClosed={onClosed}
      actions={<SwipeActions shown={swiped} onAction={runAction} />}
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
          ground="page"
          onPress={press(commands.call)}
        />
      </ContactCard>
    </SwipeFrame>
  );
});
