import { memo } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icons/Icon';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { Text } from '../../components/Texts/Text';
import { EVENT_TYPES } from '../../config/events';
import { useDates } from '../../hooks/useDates';
import { describeEvent } from '../../rules/wording';

const Entry = styled(Row)`
  padding: 10px 4px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.line};
`;

export const TimelineEntry = memo(function TimelineEntry({ event }) {
  const dates = useDates();
  return (
    <Entry testID="timeline-entry" accessible $gap={14}>
      <Icon name={EVENT_TYPES[event.type].icon} size={22} />
      <Column $fill $gap={1}>
        <Text $size="small">{describeEvent(event)}</Text>
        <Text $size="caption" $tone="muted">
          {dates.moment(event.at)}
        </Text>
      </Column>
    </Entry>
  );
});
