import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Text } from '../Texts/Text';
import { Touchable } from './Touchable';

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${({ theme }) => theme.touch}px;
  padding: 4px 14px;
  border-radius: 50px;
  background-color: ${({ theme, $chosen, $color = theme.colors.accent }) =>
    $chosen ? $color : theme.colors.card};
`;

const Dot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ $color }) => $color};
`;

export const Chip = ({ name, color, count, chosen, ...props }) => {
  const chosenInk = color ? 'onLabel' : 'page';
  return (
    <Pill
      role="checkbox"
      toggles
      aria-checked={chosen}
      aria-label={count === undefined ? name : `${name}, ${count}`}
      $chosen={chosen}
      $color={color}
      {...props}
    >
      {color && !chosen && <Dot $color={color} />}
      {color && chosen && <Icon name="check-bold" size={12} tone={chosenInk} />}
      <Text $size="small" $bold $tone={chosen ? chosenInk : 'text'}>
        {name}
      </Text>
      {count !== undefined && (
        <Text $size="small" $tone={chosen ? chosenInk : 'muted'}>
          {count}
        </Text>
      )}
    </Pill>
  );
};
