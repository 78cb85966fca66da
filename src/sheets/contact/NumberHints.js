import { formatPhone } from '../../rules/numbers';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { Banner } from '../../components/Notices/Banner';
import { Text } from '../../components/Texts/Text';

/** Under the number: the duplicate warning, or the quiet offers. */
export const NumberHints = ({
  form: { activeTwin, archivedTwin, plusForm, valid, set },
  insist,
  onOpen,
  onSaveAnyway,
  onRestore,
}) => {
  if (activeTwin) {
    const ask = insist ? 'Choose one to go on. ' : '';
    return (
      <Banner
        icon="content-duplicate"
        text={`${ask}This number is already saved as ${activeTwin.name}`}
      >
        <Button
          label="Open existing"
          tone="warning"
          kind="outlined"
          onPress={() => onOpen(activeTwin.id)}
        />
        <Button
          label="Save anyway"
          tone="warning"
          kind={insist ? 'filled' : 'outlined'}
          disabled={!valid}
          onPress={onSaveAnyway}
        />
      </Banner>
    );
  }
  return (
    <>
      {archivedTwin && (
        <Row>
          <Column $fill>
            <Text $size="small" $tone="muted">
              This number is in the Archive as {archivedTwin.name}
            </Text>
          </Column>
          <Button
            kind="plain"
            icon="restore"
            label="Restore"
            onPress={() => onRestore(archivedTwin.id)}
          />
        </Row>
      )}
      {plusForm && (
        <Row>
          <Button
            kind="plain"
            icon="earth"
            label={`Use ${formatPhone(plusForm)}`}
            onPress={() => set('phone', formatPhone(plusForm))}
          />
        </Row>
      )}
    </>
  );
};
