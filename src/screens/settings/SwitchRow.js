import { Switch, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { GroupRow } from '../../components/Layout/GroupRow';

/** The whole row is the control, which makes a target that a thumb can hit. */
export const SwitchRow = ({ value, onChange, ...row }) => {
  const { colors } = useTheme();
  return (
    <GroupRow
      {...row}
      role="switch"
      aria-checked={value}
      toggles
      onPress={() => onChange(!value)}
    >
      <View aria-hidden inert style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onLabel}
          // react-native-web's name for the thumb's colour when it is on.
          activeThumbColor={colors.onLabel}
        />
      </View>
    </GroupRow>
  );
};
