import styled from 'styled-components/native';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { isActive } from '../../rules/lists';

const CALL = {
  testID: 'detail-call',
  command: 'call',
  label: 'Call',
  icon: 'phone',
  tone: 'success',
};
const MESSAGE = {
  testID: 'detail-message',
  command: 'message',
  label: 'Message',
  icon: 'message-text',
};
const RESTORE = {
  testID: 'detail-restore',
  command: 'renew',
  label: 'Restore',
  icon: 'restore',
};
const EXTEND = {
  testID: 'detail-extend',
  command: 'renew',
  label: 'Extend',
  icon: 'timer-plus-outline',
};
const EDIT = { command: 'edit', label: 'Edit', icon: 'pencil-outline' };
const SAVE = {
  testID: 'detail-save-to-phone',
  command: 'saveToPhone',
  label: 'Save to phone',
  icon: 'account-plus-outline',
};
const ARCHIVE = {
  command: 'archive',
  label: 'Archive now',
  icon: 'archive-outline',
};
const DELETE = {
  command: 'remove',
  label: 'Delete',
  icon: 'delete-outline',
  tone: 'danger',
};

// The first row is the main one.
const ACTIVE_ROWS = [
  [CALL, MESSAGE],
  [EXTEND, SAVE],
  [EDIT, ARCHIVE, DELETE],
];
// The reminder's banner has the two that are left out.
const REMINDED_ROWS = [ACTIVE_ROWS[0], [], ACTIVE_ROWS[2]];
const ARCHIVED_ROWS = [[RESTORE], [SAVE, DELETE]];
const KIND_BY_ROW = ['filled', 'outlined', 'plain'];

const Wide = styled(Button)`
  flex-grow: 1;
  min-width: ${({ kind }) => (kind === 'plain' ? 25 : 48)}%;
`;

export const DetailActions = ({ contact, commands, reminded }) => {
  const activeRows = reminded ? REMINDED_ROWS : ACTIVE_ROWS;
  return (
    <Column>
      {(isActive(contact) ? activeRows : ARCHIVED_ROWS).map(
        (actions, row) =>
          actions.length > 0 && (
            <Row key={row} $wrap>
              {actions.map(({ command, ...button }) => (
                <Wide
                  key={command}
                  kind={KIND_BY_ROW[row]}
                  onPress={() => commands[command](contact)}
                  {...button}
                />
              ))}
            </Row>
          ),
      )}
    </Column>
  );
};
