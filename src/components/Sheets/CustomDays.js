import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { CUSTOM_MAX_DAYS } from '../../config/limits';
import { useAppState } from '../../providers/AppProvider';
import { useOverlay } from '../../providers/OverlayProvider';
import { readCustomTimer } from '../../rules/expiry';
import { Button } from '../Buttons/Button';
import { Field } from '../Inputs/Field';
import { Column } from '../Layout/Column';
import { Group } from '../Layout/Group';
import { GroupRow } from '../Layout/GroupRow';
import { Row } from '../Layout/Row';
import { PremiumModal } from '../Modals/PremiumModal';
import { Text } from '../Texts/Text';

export const CustomDays = ({ describe, onApply }) => {
  const open = useOverlay();
  const premium = useAppState(({ data }) => data.settings.premiumActive);
  const [typed, setTyped] = useState('');
  const { timer, error } = readCustomTimer(typed);

  if (!premium) {
    return (
      <Group>
        <GroupRow
          icon="star-outline"
          title="Custom"
          caption={`1 to ${CUSTOM_MAX_DAYS} days, with Premium`}
          onPress={() => open(PremiumModal)}
        />
      </Group>
    );
  }
  return (
    <Column $gap={0}>
      <Row $gap={12}>
        <Column $fill>
          <Field
            Input={BottomSheetTextInput}
            testID="custom-days"
            label="Custom number of days"
            value={typed}
            error={typed !== '' && error}
            onChangeText={setTyped}
            inputMode="numeric"
            onSubmitEditing={() => timer && onApply(timer)}
          />
        </Column>
        <Button
          label="Apply"
          disabled={!timer}
          onPress={() => onApply(timer)}
        />
      </Row>
      {timer && (
        <Text $size="small" $tone="muted">
          {describe(timer)}
        </Text>
      )}
    </Column>
  );
};
