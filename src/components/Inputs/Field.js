import { TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { FIELD_CAPACITY } from '../../config/limits';
import { Column } from '../Layout/Column';
import { LiveRegion } from '../Notices/LiveRegion';
import { Caption } from '../Texts/Caption';
import { Text } from '../Texts/Text';

const Below = styled.View`
  padding-top: 2px;
`;

/**
 * An underlined input. In a sheet, pass the sheet's own `Input`. `children` take
 * the place of the line that shows the error.
 */
export const Field = ({
  Input = TextInput,
  label,
  error,
  hint,
  hintTone = 'muted',
  children,
  ...props
}) => {
  const { colors, touch, textSizes } = useTheme();
  return (
    <Column $gap={0}>
      <Caption>{label}</Caption>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxLength={FIELD_CAPACITY}
        // Android would make room for each pasted line break.
        numberOfLines={1}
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
      <Below>
        {children ?? (
          <LiveRegion text={error || hint}>
            <Text
              $size="caption"
              $tone={error ? 'danger' : hintTone}
              aria-hidden={!(error || hint)}
            >
              {error || hint || '\u00A0'}
            </Text>
          </LiveRegion>
        )}
      </Below>
    </Column>
  );
};
