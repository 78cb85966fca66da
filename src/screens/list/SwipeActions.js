import styled from 'styled-components/native';
import { Touchable } from '../../components/Buttons/Touchable';
import { Icon } from '../../components/Icons/Icon';
import { Text } from '../../components/Texts/Text';

/** `name` is the command's. */
export const ROW_ACTIONS = [
  { name: 'call', label: 'Call', icon: 'phone', tone: 'success' },
  { name: 'message', label: 'Message', icon: 'message-text', tone: 'accent' },
  { name: 'archive', label: 'Archive now', icon: 'archive', tone: 'warning' },
];

const ACTION_WIDTH = 78;
const GAP = 4;

// Has its full width while empty, because the swipe measures it as it starts.
const Tray = styled.View`
  flex-direction: row;
  justify-content: flex-end;
  gap: ${GAP}px;
  width: ${ROW_ACTIONS.length * (ACTION_WIDTH + GAP)}px;
`;

const Action = styled(Touchable)`
  width: ${ACTION_WIDTH}px;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

export const SwipeActions = ({ shown, onAction }) => (
  <Tray>
    {shown &&
      ROW_ACTIONS.map(({ name, label, icon, tone }) => (
        <Action key={name} $tone={tone} onPress={() => onAction(name)}>
          <Icon name={icon} tone="page" />
          <Text
            $size="caption"
            $bold
            $center
            $tone="page"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Action>
      ))}
  </Tray>
);
