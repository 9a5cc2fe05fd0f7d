/** Widths in this module are for normal text, and grow with the text size. */
import {useWindowDimensions} from 'react-native';

import {useLayoutSize} from '../../../components/useLayoutSize';
import {useTheme} from '../../../src/theme';

const MIN_SPLIT_WIDTH_DP = 768;
const MIN_FULL_SPLIT_WIDTH_DP = 880;
const MAX_LIST_WIDTH_DP = 380;
const MIN_TWO_COLUMN_WIDTH_DP = 680;

const useTotalTextScale = () =>
  useTheme().textScale * Math.max(1, useWindowDimensions().fontScale);

/** `isSplit`: the detail fits beside the list. `isNarrow`: a row has no space for an avatar. */
export const useListLayout = () => {
  const {width} = useWindowDimensions();
  const {isShort, isCramped} = useTheme();
  const scale = useTotalTextScale();
  const isSplit = !isShort && width >= MIN_SPLIT_WIDTH_DP * scale;
  return {
    isSplit,
    isNarrow: isSplit ? width < MIN_FULL_SPLIT_WIDTH_DP * scale : isCramped,
    maxListWidth: MAX_LIST_WIDTH_DP * scale,
  };
};

/** Returns [{columnCount, actionPosition}, onLayout]. The first is null until the pane is measured. */
export const useDetailLayout = () => {
  const {isCramped} = useTheme();
  const scale = useTotalTextScale();
  const [size, onLayout] = useLayoutSize();

  if (!size) {
    return [null, onLayout];
  }
  if (size.width >= MIN_TWO_COLUMN_WIDTH_DP * scale) {
    return [{columnCount: 2, actionPosition: 'header'}, onLayout];
  }
  // Stacked buttons in a fixed footer would leave too little height for the content.
  const actionPosition = isCramped ? 'content' : 'footer';
  return [{columnCount: 1, actionPosition}, onLayout];
};
