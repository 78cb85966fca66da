import styled from 'styled-components/native';
import { BusyIcon } from '../Icons/BusyIcon';
import { Text } from '../Texts/Text';
import { Touchable } from './Touchable';

const Surface = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-width: ${({ theme }) => theme.touch}px;
  min-height: ${({ theme }) => theme.touch}px;
  padding: 6px ${({ $padding }) => $padding}px;
  border-radius: ${({ theme }) => theme.radius}px;
  border-width: ${({ $plain }) => ($plain ? 0 : 1)}px;
  border-color: ${({ theme, $tone }) => theme.colors[$tone]};
  background-color: ${({ theme, $tone, $filled }) =>
    $filled ? theme.colors[$tone] : 'transparent'};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

/** `kind` is 'filled', 'outlined' or 'plain'. */
export const Button = ({
  label,
  icon,
  kind = 'filled',
  tone = 'accent',
  compact,
  maxTextScale,
  ...props
}) => {
  const filled = kind === 'filled';
  const plain = kind === 'plain';
  const padding = compact ? 10 : 16;
  const ink = filled ? 'page' : tone;
  return (
    <Surface
      $tone={tone}
      $filled={filled}
      $plain={plain}
      $padding={plain ? 4 : padding}
      {...props}
    >
      <BusyIcon name={icon} size={20} tone={ink} />
      <Label
        $size={plain || compact ? 'small' : 'body'}
        $bold
        $tone={ink}
        $center={!plain}
        maxFontSizeMultiplier={maxTextScale}
      >
        {label}
      </Label>
    </Surface>
  );
};
