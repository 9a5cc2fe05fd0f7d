import {memo} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {PICTURES} from '../assets/pictures';

/** A decorative picture from assets/pictures. */
const Picture = ({name, size}) => (
  <View aria-hidden>
    <SvgXml
      xml={`<svg viewBox="0 0 32 32">${PICTURES[name]}</svg>`}
      width={size}
      height={size}
    />
  </View>
);

export default memo(Picture);
