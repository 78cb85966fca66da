import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { Field } from '../../components/Inputs/Field';
import { Column } from '../../components/Layout/Column';
import { NumberHints } from './NumberHints';

/** Name and number. `on` holds what the hints' buttons and the Enter key do. */
export const ContactFields = ({ form, readOnly, advice, mustChoose, on }) => {
  const nameInput = useRef();
  const phoneInput = useRef();
  const accept = (offer) => {
    if (!form.accept(offer)) nameInput.current.focus();
  };

  return (
    <Column $gap={6}>
      <Field
        Input={BottomSheetTextInput}
        readOnly={readOnly}
        ref={nameInput}
        testID="name-input"
        label="Name"
        value={form.values.name}
        error={form.nameError}
        hint={form.asksName && 'Whose number is this?'}
        onChangeText={form.setName}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => {
          form.touch('name');
          phoneInput.current.focus();
        }}
      />
      <Field
        Input={BottomSheetTextInput}
        readOnly={readOnly}
        ref={phoneInput}
        testID="phone-input"
        label="Phone number"
        value={form.values.phone}
        error={form.remark.tone === 'danger'}
        onChangeText={(text) => form.set('phone', text)}
        onFocus={() => form.setPhoneHasCursor(true)}
        onBlur={() => form.setPhoneHasCursor(false)}
        inputMode="tel"
        enterKeyHint="done"
        // On iOS this is the bar above the pad, which only puts the pad away.
        onSubmitEditing={Platform.OS === 'ios' ? undefined : on.save}
      >
        <NumberHints
          form={form}
          advice={advice}
          mustChoose={mustChoose}
          on={{ ...on, accept }}
        />
      </Field>
    </Column>
  );
};
