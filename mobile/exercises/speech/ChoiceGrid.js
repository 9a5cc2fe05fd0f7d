import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CHOICE_GAP_DP, computeChoiceLayout} from './choiceLayout';
import Picture from '../../components/Picture';
import {useTheme, useThemedStyles} from '../../src/theme';
import CheckMark from '../shared/CheckMark';
import PopIn from '../shared/PopIn';
import TapTile from '../shared/TapTile';

const PICTURE_SHARE_OF_TILE = 0.76;

/** The pictures of a trial. A wrong choice fades, and after `matchedPicture` all others do. */
const ChoiceGrid = ({
  board,
  pictures,
  chosenPictures,
  matchedPicture,
  isPaused,
  onChoose,
}) => {
  const {t} = useTranslation();
  const {neglectSide, startAlignment} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isStacked = Boolean(neglectSide);
  const {columnCount, tileSize} = computeChoiceLayout({
    choiceCount: pictures.length,
    board,
    isStacked,
  });
  const gridStyle = {
    width: columnCount * (tileSize.width + CHOICE_GAP_DP),
    // A second centred column would reach into the neglected side.
    alignSelf: isStacked && columnCount > 1 ? startAlignment : 'center',
  };

  const renderChoice = (picture, index) => {
    const isMatch = picture === matchedPicture;
    const isDisabled =
      matchedPicture !== null || chosenPictures.includes(picture);
    return (
      <TapTile
        key={picture}
        testID={`choice-${picture}`}
        label={t('speech.wordPictureMatching.choice', {number: index + 1})}
        disabled={isPaused || isDisabled}
        onTap={() => onChoose(picture)}
        style={[
          styles.tile,
          tileSize,
          isDisabled && (isMatch ? styles.match : styles.faded),
        ]}>
        <PopIn>
          <Picture
            name={picture}
            size={tileSize.height * PICTURE_SHARE_OF_TILE}
          />
        </PopIn>
        {isMatch && <CheckMark parentSize={tileSize.height} inset={6} />}
      </TapTile>
    );
  };

  return (
    <View style={styles.board}>
      <View style={[styles.grid, gridStyle]}>{pictures.map(renderChoice)}</View>
    </View>
  );
};

const createStyles = ({colors, tones, radii}) =>
  StyleSheet.create({
    board: {
      position: 'absolute',
      inset: CHOICE_GAP_DP / 2,
      justifyContent: 'center',
    },
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: CHOICE_GAP_DP,
    },
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radii.card,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    match: {
      borderColor: tones.success.solid,
      backgroundColor: tones.success.background,
    },
    faded: {opacity: 0.35},
  });

export default ChoiceGrid;
