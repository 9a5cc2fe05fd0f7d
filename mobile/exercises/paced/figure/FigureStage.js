import {createFigureScene, fitViewBox} from 'exercise-core';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import FigureLayer from './FigureLayer';
import SvgShapes from './SvgShapes';
import {buildTracks} from './tracks';
import {useTheme} from '../../../src/theme';
import {
  darkFigureColors,
  lightFigureColors,
} from '../../../src/theme/figureColors';
import Stage from '../Stage';

/** The figure doing `movement` for the affected `side`, at the shared value `sampleIndex`. */
const FigureStage = ({movement, side, tone, sampleIndex}) => {
  const {t} = useTranslation();
  const {isDark, tones} = useTheme();
  const tint = tones[tone].solid;
  const scene = useMemo(() => {
    const colors = isDark ? darkFigureColors : lightFigureColors;
    return createFigureScene(movement, {...colors, tint});
  }, [movement, isDark, tint]);
  const layers = useMemo(() => buildTracks(scene), [scene]);

  const renderFigure = size => {
    const viewBox = fitViewBox(scene.viewBox, size);
    return (
      <View
        accessible
        role="img"
        aria-label={t(`paced.movements.${movement}.name`)}
        style={[size, side === 'left' && styles.mirrored]}>
        <SvgShapes
          shapes={scene.backdrop}
          bounds={viewBox}
          scale={viewBox.scale}
        />
        {layers.map((layer, index) => (
          <FigureLayer
            key={index}
            {...layer}
            viewBox={viewBox}
            sampleIndex={sampleIndex}
          />
        ))}
      </View>
    );
  };

  return <Stage tone={tone} renderContent={renderFigure} />;
};

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});

export default memo(FigureStage);
