import {useTheme} from '../../src/theme';

/** A tablet stands farther from the patient, so the panels use larger text there. */
export const useIsTablet = () => {
  const {isWide, isShort} = useTheme();
  return isWide && !isShort;
};
