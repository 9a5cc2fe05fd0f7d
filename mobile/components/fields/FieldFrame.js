import {StyleSheet} from 'react-native';

import AppText from '../AppText';
import {Column} from '../layout';
import {useAnnouncement} from '../useAnnouncement';

const FieldError = ({label, error}) => {
  useAnnouncement(`${label}: ${error}`);
  return (
    <AppText role="alert" variant="captionLabel" color="error">
      {error}
    </AppText>
  );
};

/** A field's label above its control, and its error or hint below. */
const FieldFrame = ({label, hint, error, children}) => (
  <Column gap={6}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error ? (
      <FieldError label={label} error={error} />
    ) : (
      hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )
    )}
  </Column>
);

/** The box that text, date and picker fields share. */
export const createInputStyles = ({
  colors,
  tones,
  radii,
  typography,
  secondaryControlHeight,
}) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: secondaryControlHeight,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {borderColor: tones.error.foreground},
    focusedInvalid: {boxShadow: `0 0 0 1px ${tones.error.foreground}`},
    text: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      padding: 13,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    adornment: {paddingHorizontal: 12},
  });

export default FieldFrame;
