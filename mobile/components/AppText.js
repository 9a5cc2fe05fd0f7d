import {Text} from 'react-native';

import {useTheme} from '../src/theme';

/**
 * Text in a typography `variant`. `color` names a tone or a theme colour, such
 * as "error" or "secondaryText".
 */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}) => {
  const theme = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      // Unlike View, the native Text does not map aria-live.
      accessibilityLiveRegion={liveRegion}
      {...textProps}
      style={[
        theme.typography[variant],
        {color: theme.resolveColor(color), textAlign: align ?? theme.textAlign},
        style,
      ]}
    />
  );
};

export default AppText;
