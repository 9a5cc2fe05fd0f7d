import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '../src/theme';

const Logo = ({size = 52}) => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.hero} />
      <Path
        d="M13 47V38a8 8 0 0 1 16 0v9V31a9.5 9.5 0 0 1 19 0v16"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={51} cy={14} r={4.5} fill={colors.accent} />
    </Svg>
  );
};

export default Logo;
