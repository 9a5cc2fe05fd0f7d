import SegmentedControl from '../SegmentedControl';
import FieldFrame from './FieldFrame';

/** One of a few `options`, all visible at once. */
const ChoiceField = ({label, hint, error, options, value, onChange}) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  </FieldFrame>
);

export default ChoiceField;
