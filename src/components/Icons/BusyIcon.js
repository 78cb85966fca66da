import { createContext, useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from './Icon';

export const BusyContext = createContext(false);

/** A control's icon, if it has one, or a spinner while that control is busy. */
export const BusyIcon = ({ name, size, tone = 'accent' }) => {
  const color = useTheme().colors[tone];
  if (useContext(BusyContext))
    return <ActivityIndicator aria-label="Working" color={color} />;
  return name && <Icon name={name} size={size} tone={tone} />;
};
