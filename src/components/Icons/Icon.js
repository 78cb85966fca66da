import { createIconSet } from '@react-native-vector-icons/common';
import { useTheme } from 'styled-components/native';
import glyphs from './glyphs.json';

// The library's own set would bundle the names of all its 7,000 icons.
const MaterialIcon = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export const Icon = ({ name, size = 24, tone = 'accent' }) => (
  <MaterialIcon
    name={name}
    size={size}
    color={useTheme().colors[tone]}
    aria-hidden
  />
);
