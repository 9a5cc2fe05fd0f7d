import {Ionicons} from '@react-native-vector-icons/ionicons/static';

import {useTheme} from '../src/theme';

/** A decorative Ionicon. `color` names a tone or a theme colour. */
const Icon = ({name, size = 22, color = 'text'}) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().resolveColor(color)}
  />
);

export default Icon;
