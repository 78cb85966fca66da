import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'styled-components/native';

export const Icon = ({ name, size = 24, tone = 'accent' }) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={useTheme().colors[tone]}
    aria-hidden
  />
);
