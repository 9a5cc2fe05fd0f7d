import {Column, Row} from './layout';
import {useTheme} from '../src/theme';

/**
 * `children` between optional `leading` and `trailing` elements. With neglect,
 * both elements sit on the other side, and `children` follow them.
 */
const ItemRow = ({leading, trailing, style, children}) => {
  const {neglectSide, rowDirection} = useTheme();
  return (
    <Row style={[{flexDirection: rowDirection}, style]}>
      {leading}
      {Boolean(neglectSide) && trailing}
      <Column gap={0} fill>
        {children}
      </Column>
      {!neglectSide && trailing}
    </Row>
  );
};

export default ItemRow;
