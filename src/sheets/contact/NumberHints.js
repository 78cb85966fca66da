import { StyleSheet } from 'react-native';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { useRegion } from '../../providers/AppProvider';
import { formatPhone } from '../../rules/numbers/format';

const PASTE_TIP = 'You can paste a whole message into either field.';

const hintsFor = ({ form, advice, insist, show, on }) => {
  const { activeTwin, archivedTwin, plusForm } = advice;
  const offers = form.offers.map((offer) => ({
    testID: 'number-offer',
    // Without the verb, two fit side by side.
    label:
      form.offers.length > 1 ? show(offer.phone) : `Use ${show(offer.phone)}`,
    kind: 'outlined',
    onPress: () => on.accept(offer),
  }));
  if (form.phoneError)
    return { text: form.phoneError, tone: 'danger', buttons: offers };
  if (offers.length > 0)
    return { text: 'The name holds a number.', buttons: offers };

  if (activeTwin) {
    const warning = { tone: 'warning', kind: 'outlined' };
    return {
      text: `${insist ? 'Choose one to go on. ' : ''}This number is already saved as ${activeTwin.name}`,
      tone: 'warning',
      buttons: [
        { ...warning, label: 'Open existing', onPress: on.openExisting },
        {
          ...warning,
          ...(insist && { kind: 'filled' }),
          label: 'Save anyway',
          disabled: !form.valid,
          onPress: on.saveAnyway,
        },
      ],
    };
  }

  const buttons = [
    archivedTwin && { icon: 'restore', label: 'Restore', onPress: on.restore },
    plusForm && {
      icon: 'earth',
      label: `Use ${show(plusForm)}`,
      onPress: () => form.setPhone(plusForm),
    },
  ].filter(Boolean);
  if (archivedTwin)
    return {
      text: `This number is in the Archive as ${archivedTwin.name}`,
      buttons,
    };
  if (form.phoneHint) return { text: form.phoneHint, tone: 'warning', buttons };
  return { tip: form.values.phone === '' && PASTE_TIP, buttons };
};

/** All that is said under the number. Its room is kept, so nothing moves. */
export const NumberHints = (props) => {
  const region = useRegion();
  const show = (phone) => formatPhone(phone, region);
  const { text, tip, tone = 'muted', buttons } = hintsFor({ ...props, show });
  return (
    <Column $gap={4} style={styles.room}>
      <LiveRegion text={text}>
        {text && (
          <Text $size="caption" $bold={tone === 'warning'} $tone={tone}>
            {text}
          </Text>
        )}
      </LiveRegion>
      {tip && (
        <Text $size="caption" $tone="muted">
          {tip}
        </Text>
      )}
      <Row $wrap>
        {buttons.map((button) => (
          <Button key={button.label} kind="plain" compact {...button} />
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  // Two lines and a row of buttons.
  room: { minHeight: 84, paddingTop: 2 },
});
