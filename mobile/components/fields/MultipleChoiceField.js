import Chip from '../Chip';
import {Row} from '../layout';
import FieldFrame from './FieldFrame';
import {toggleValue} from '../toggleValue';

/** Any of a few `options`. `value` lists the chosen ones. */
const MultipleChoiceField = ({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <Row gap={8} wrap>
      {options.map(option => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          icon={value.includes(option.value) ? 'checkmark' : 'add'}
          isSelected={value.includes(option.value)}
          onPress={() => onChange(toggleValue(value, option.value))}
        />
      ))}
    </Row>
  </FieldFrame>
);

export default MultipleChoiceField;
