import {StyleSheet} from 'react-native';

import CheckMark from './CheckMark';
import {getCircleStyle} from './circleStyle';
import PopIn from './PopIn';
import Picture from '../../components/Picture';
import {useTheme} from '../../src/theme';

/** A picture in a ring of `tone`, at `circle` {x, y, diameter}. */
const TargetDisc = ({circle, picture, tone, label, isReached = false}) => {
  const {colors, tones} = useTheme();
  const {solid} = tones[isReached ? 'success' : tone];
  const colorStyle = {
    borderColor: solid,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 ${Math.min(10, circle.diameter / 8)}px ${solid}26`,
  };

  return (
    <PopIn
      accessible
      role="img"
      aria-label={label}
      style={[styles.disc, getCircleStyle(circle), colorStyle]}>
      <Picture name={picture} size={circle.diameter * 0.6} />
      {isReached && <CheckMark parentSize={circle.diameter} />}
    </PopIn>
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
  },
});

export default TargetDisc;
