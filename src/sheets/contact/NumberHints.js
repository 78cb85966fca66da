import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

const PASTE_TIP = 'You can paste a whole message into either field.';

// A line and a row of buttons, or either where the timer would leave the screen.
const ROOM = { usual: 72, cramped: 44 };
const CRAMPED_BELOW = 420;

const promptFor = (offers) => {
  const extensions = offers.flatMap(({ extension }) => extension ?? []);
  const found =
    offers.length > 1 ? `Found ${offers.length} numbers.` : 'Found a number.';
  if (extensions.length === 1)
    return `${found} Extension ${extensions[0]} will be left out.`;
  if (extensions.length > 1) return `${found} Extensions will be left out.`;
  return `${found} Tap ${offers.length > 1 ? 'the one to keep' : 'to fill it in'}.`;
};

const offerButtons = (offers, onAccept) =>
  offers.map((offer) => ({
    testID: 'number-offer',
    // Without the verb, two fit side by side.
    label: [offer.tag ?? (offers.length === 1 && 'Use'), offer.written]
      .filter(Boolean)
      .join(' '),
    kind: 'outlined',
    onPress: () => onAccept(offer),
  }));

const hintsFor = ({ form, advice, mustChoose, on }) => {
  const { activeDuplicate, archivedDuplicate, plusForm } = advice;
  const { offers, remark } = form;
  if (offers.length > 0) {
    return {
      text: promptFor(offers),
      ...remark,
      buttons: offerButtons(offers, on.accept),
    };
  }
  if (activeDuplicate) {
    const warning = { tone: 'warning', kind: 'outlined' };
    return {
      text: `${mustChoose ? 'Choose one to go on. ' : ''}Number already saved as ${activeDuplicate.name}`,
      tone: 'warning',
      buttons: [
        { ...warning, label: 'Open existing', onPress: on.openExisting },
        {
          ...warning,
          ...(mustChoose && { kind: 'filled' }),
          label: 'Save anyway',
          disabled: !form.valid,
          onPress: on.saveAnyway,
        },
      ],
    };
  }

  if (archivedDuplicate) {
    return {
      text: `In the Archive as ${archivedDuplicate.name}`,
      buttons: [{ icon: 'restore', label: 'Restore', onPress: on.restore }],
    };
  }
  if (plusForm) {
    const onPress = () => form.set('phone', plusForm);
    return { buttons: [{ icon: 'earth', label: `Use ${plusForm}`, onPress }] };
  }
  return remark.text ? remark : { tip: form.values.phone === '' && PASTE_TIP };
};

/** All that is said under the number. Its room is kept, so nothing moves. */
export const NumberHints = (props) => {
  const cramped =
    useWindowDimensions().height - useKeyboardHeight() < CRAMPED_BELOW;
  const { text, tip, tone = 'muted', buttons = [] } = hintsFor(props);
  return (
    <Column
      $gap={cramped ? 0 : 4}
      style={{ minHeight: cramped ? ROOM.cramped : ROOM.usual }}
    >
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
