import {SvgXml} from 'react-native-svg';

/** The part of `shapes` inside `bounds`, at `scale` dp per unit. */
const SvgShapes = ({shapes, bounds, scale}) => {
  // Svg truncates its size to whole dp, which would shrink a part away from its joint.
  const width = Math.ceil(bounds.width * scale);
  const height = Math.ceil(bounds.height * scale);
  const viewBox = [bounds.x, bounds.y, width / scale, height / scale].join(' ');
  return (
    <SvgXml
      xml={`<svg viewBox="${viewBox}">${shapes.join('')}</svg>`}
      width={width}
      height={height}
    />
  );
};

export default SvgShapes;
