/** Returns `values` without `value` if it is present, and otherwise with it. */
export const toggleValue = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
