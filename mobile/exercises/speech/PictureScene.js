import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Picture from '../../components/Picture';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useTheme} from '../../src/theme';
import Landscape from '../shared/Landscape';
import PopIn from '../shared/PopIn';

const PICTURE_SHARE_OF_SCENE = 0.86;

/** The picture to name, as large as the free space. Its label does not name it. */
const PictureScene = ({picture, tone}) => {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const [box, onLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('speech.pictureNaming.picture')}
      onLayout={onLayout}
      style={styles.scene}>
      <View style={[StyleSheet.absoluteFill, isDark && styles.dimmed]}>
        <Landscape tone={tone} />
      </View>
      {box && (
        <PopIn key={picture} style={styles.picture}>
          <Picture
            name={picture}
            size={Math.min(box.width, box.height) * PICTURE_SHARE_OF_SCENE}
          />
        </PopIn>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scene: {flex: 1},
  // A full dark tint would hide the dark parts of a picture.
  dimmed: {opacity: 0.3},
  picture: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PictureScene;
