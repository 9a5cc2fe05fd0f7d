import {useTheme} from '../../src/theme';

const MIN_FULL_LAYOUT_HEIGHT_DP = 600;

/** Returns whether `area` is too low for the secondary lines of text. */
export const useIsCompact = area => {
  const {isShort, isCramped, neglectSide} = useTheme();
  const needsMoreHeight = isCramped || Boolean(neglectSide);
  return (
    isShort || (needsMoreHeight && area.height < MIN_FULL_LAYOUT_HEIGHT_DP)
  );
};
