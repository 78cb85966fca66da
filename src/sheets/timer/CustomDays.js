import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import { Button } from '../../components/Buttons/Button';
import { Field } from '../../components/Inputs/Field';
import { Column } from '../../components/Layout/Column';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { Row } from '../../components/Layout/Row';
import { CUSTOM_MAX_DAYS } from '../../config/limits';
import { useApp, useAppState } from '../../providers/AppProvider';
import { readCustomTimer } from '../../rules/expiry';

export const CustomDays = ({
  value,
  readOnly,
  onChange,
  outcomeOf,
  onApply,
  onUpgrade,
}) => {
  const { premiumOnSale } = useApp();
  const premium = useAppState(({ data }) => data.settings.premiumActive);
  const { timer, error } = readCustomTimer(value);

  if (!premium) {
    return (
      premiumOnSale && (
        <Group>
          <GroupRow
            icon="star-outline"
            title="Custom"
            caption={`1 to ${CUSTOM_MAX_DAYS} days, with Premium`}
            onPress={onUpgrade}
          />
        </Group>
      )
    );
  }
  const { caption, tone } = timer ? outcomeOf(timer) : {};
  return (
    <Row $gap={12}>
      <Column $fill>
        <Field
          Input={BottomSheetTextInput}
          testID="custom-days"
          label="Custom number of days"
          value={value}
          readOnly={readOnly}
          error={value !== '' && error}
          hint={caption}
          hintTone={tone}
          onChangeText={onChange}
          inputMode="numeric"
          enterKeyHint="done"
          // On iOS this is the bar above the pad, which only puts the pad away.
          onSubmitEditing={() =>
            Platform.OS !== 'ios' && timer && onApply(timer)
          }
        />
      </Column>
      <Button
        label="Apply"
        tone={tone}
        disabled={!timer}
        onPress={() => onApply(timer)}
      />
    </Row>
  );
};
