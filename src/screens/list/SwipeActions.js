import styled from 'styled-components/native';
import { Touchable } from '../../components/Buttons/Touchable';
import { BusyIcon } from '../../components/Icons/BusyIcon';
import { Text } from '../../components/Texts/Text';
import { PINNED_TEXT_SCALE } from '../../config/theme';

/** `name` is the command's. */
export const ROW_ACTIONS = [
  { name: 'call', label: 'Call', icon: 'phone', tone: 'success' },
  { name: 'message', label: 'Message', icon: 'message-text', tone: 'accent' },
  { name: 'archive', label: 'Archive now', icon: 'archive', tone: 'warning' },
];

const ACTION_WIDTH = 82;
const GAP = 4;

// Has its full width while empty, because the swipe measures it as it starts.
const Tray = styled.View`
  gap: 2px;
  padding-left: ${GAP}px;
  width: ${ROW_ACTIONS.length * (ACTION_WIDTH + GAP)}px;
`;

// Call is at the right, as on the card. If Archive now were, a repeated tap
// would call whoever moves up.
const Actions = styled.View`
  flex: 1;
  flex-direction: row-reverse;
  gap: ${GAP}px;
`;

const Action = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

/** Empty without a `contact`. It repeats the name, which the swipe hides. */
export const SwipeActions = ({ contact, justMoved, onAction }) => (
  <Tray>
    {contact && (
      <>
        <Text testID="swiped-name" $bold $center numberOfLines={1}>
          {contact.name}
        </Text>
        <Actions>
          {ROW_ACTIONS.map(({ name, label, icon, tone }) => (
            <Action
              key={name}
              $tone={tone}
              justMoved={justMoved}
              onPress={() => onAction(name)}
            >
              <BusyIcon name={icon} tone="page" />
              <Text
                $size="caption"
                $bold
                $center
                $tone="page"
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              >
                {label}
              </Text>
            </Action>
          ))}
        </Actions>
      </>
    )}
  </Tray>
);
