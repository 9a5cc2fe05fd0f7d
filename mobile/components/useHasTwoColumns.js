import {useWindowDimensions} from 'react-native';

import {useTheme} from '../src/theme';

/** True on a tablet in landscape, unless neglect would hide one of the columns. */
export const useHasTwoColumns = () => {
  const {width, height} = useWindowDimensions();
  const {isTablet, neglectSide} = useTheme();
  return isTablet && width > height && !neglectSide;
};
