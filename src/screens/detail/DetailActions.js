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

// By the kind of their buttons. The reminder's banner has Extend and Save to phone.
const ACTIVE_ROWS = {
  filled: [CALL, MESSAGE],
  outlined: [EXTEND, SAVE],
  plain: [EDIT, ARCHIVE, DELETE],
};
const REMINDED_ROWS = { filled: ACTIVE_ROWS.filled, plain: ACTIVE_ROWS.plain };
const ARCHIVED_ROWS = { filled: [RESTORE], outlined: [SAVE, DELETE] };

const Wide = styled(Button)`
  flex-grow: 1;
  min-width: ${({ kind }) => (kind === 'plain' ? 25 : 48)}%;
`;

export const DetailActions = ({ contact, commands, reminded }) => {
  const activeRows = reminded ? REMINDED_ROWS : ACTIVE_ROWS;
  const rows = isActive(contact) ? activeRows : ARCHIVED_ROWS;
  return (
    <Column>
      {Object.entries(rows).map(([kind, actions]) => (
        <Row key={kind} $wrap>
          {actions.map(({ command, ...button }) => (
            <Wide
              key={command}
              kind={kind}
              onPress={() => commands[command](contact)}
              {...button}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
};
