import {useWindowDimensions} from 'react-native';

const WIDTH_RATIO = 0.92;
const MAX_WIDTH_DP = 480;

/** Returns the width of a dialog or toast. On iOS, Paper applies maxWidth to an inner view only. */
export const useOverlayWidth = () =>
  Math.min(WIDTH_RATIO * useWindowDimensions().width, MAX_WIDTH_DP);
