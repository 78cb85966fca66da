import styled, { useTheme } from 'styled-components/native';
import { FIELD_CAPACITY } from '../../config/limits';
import { IconButton } from '../Buttons/IconButton';
import { Icon } from '../Icons/Icon';
import { Row } from '../Layout/Row';

const Outline = styled(Row)`
  margin: 10px 10px 8px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${({ theme }) => theme.radius}px;
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: 46px;
  padding: 0px 12px;
  border-radius: ${({ theme }) => theme.radius}px;
  font-size: ${({ theme }) => theme.textSizes.body}px;
  color: ${({ theme }) => theme.colors.text};
`;

const Slot = styled.View`
  width: 46px;
  align-items: center;
`;

export const SearchBox = ({ value, onChange, onFocus }) => (
  <Outline $gap={0}>
    <Input
      testID="search-input"
      aria-label="Search by name or number"
      placeholder="Search"
      placeholderTextColor={useTheme().colors.muted}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      maxLength={FIELD_CAPACITY}
      numberOfLines={1}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
    />
    <Slot>
      {value ? (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      ) : (
        <Icon name="magnify" />
      )}
    </Slot>
  </Outline>
);
