import { memo } from 'react';
import styled from 'styled-components/native';
import { labelById } from '../../config/labels';
import { Icon } from '../Icons/Icon';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

const Tag = styled(Text)`
  padding: 1px 7px;
  border: 1px solid ${({ $color }) => $color};
  border-radius: 10px;
  overflow: hidden;
  background-color: ${({ $color, $quiet }) => ($quiet ? 'transparent' : $color)};
`;

// As high as a tag, so cards with and without a label are of one height.
const Status = styled(Text)`
  padding: 2px 0px;
  flex-shrink: 1;
`;

const Fitted = styled(Row)`
  max-width: 100%;
`;

/** The label chip, and the countdown or archive date from `useStatus`. */
export const ContactStatus = memo(function ContactStatus(props) {
  const { labelId, status, soon, quiet } = props;
  const label = labelById(labelId);
  return (
    <Fitted $wrap $gap={6}>
      {label && (
        <Tag
          $size="caption"
          $bold
          $tone={quiet ? 'muted' : 'onLabel'}
          $quiet={quiet}
          $color={label.color}
        >
          {label.name}
        </Tag>
      )}
      <Fitted $gap={3}>
        {soon && <Icon name="clock-alert-outline" size={15} tone="warning" />}
        <Status $size="caption" $bold={soon} $tone={soon ? 'warning' : 'muted'}>
          {status}
        </Status>
      </Fitted>
    </Fitted>
  );
});
