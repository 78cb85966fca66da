import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FIELD_CAPACITY } from '../../config/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from '../Layout/Column';
import { Caption } from '../Texts/Caption';
import { Text } from '../Texts/Text';

/** An underlined input. In a sheet, pass the sheet's own `Input`. */
export const Field = ({ label, error, Input = TextInput, ...props }) => {
  const { colors, touch, textSizes } = useTheme();
  useAnnouncement(error);
  return (
    <Column $gap={2}>
      <Caption>{label}</Caption>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxLength={FIELD_CAPACITY}
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        style={{
          minHeight: touch,
          paddingHorizontal: 0,
          fontSize: textSizes.large,
          color: colors.text,
          borderBottomWidth: 1,
          borderBottomColor: error ? colors.danger : colors.outline,
        }}
        {...props}
      />
      {/* Always there, so an error does not move the controls under a thumb. */}
      <Column aria-live="polite">
        <Text $size="caption" $tone="danger">
          {error || '\u00A0'}
        </Text>
      </Column>
    </Column>
  );
};
