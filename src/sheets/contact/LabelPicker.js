import { LABELS } from '../../config/labels';
import { Chip } from '../../components/Buttons/Chip';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { Caption } from '../../components/Texts/Caption';

export const LabelPicker = ({ value, onChange }) => (
  <Column $gap={6}>
    <Caption>Label (optional)</Caption>
    <Row $wrap $gap={6}>
      {LABELS.map(({ id, name, color }) => (
        <Chip
          key={id}
          testID={`label-${id}`}
          name={name}
          color={color}
          chosen={id === value}
          onPress={() => onChange(id === value ? null : id)}
        />
      ))}
    </Row>
  </Column>
);
