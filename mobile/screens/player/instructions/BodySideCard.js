import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ItemRow from '../../../components/ItemRow';
import {Row} from '../../../components/layout';
import Picture from '../../../components/Picture';
import {useThemedStyles} from '../../../src/theme';

const RIGHT_LIMB_PICTURES = {hand: 'raised-back-of-hand', leg: 'leg'};

const LimbPicture = ({limb, side, isUsed}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.limb, isUsed ? styles.usedLimb : styles.unusedLimb]}>
      <View style={side === 'left' && styles.mirrored}>
        <Picture name={RIGHT_LIMB_PICTURES[limb]} size={36} />
      </View>
      {isUsed && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={20} color="motor" />
        </View>
      )}
    </View>
  );
};

/** Shows which hand or leg to use. `bodySide` comes from describeBodySide. */
const BodySideCard = ({bodySide: {limb, side, textKey}}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const pictures = (
    <Row gap={4}>
      <LimbPicture limb={limb} side="left" isUsed={side !== 'right'} />
      <LimbPicture limb={limb} side="right" isUsed={side !== 'left'} />
    </Row>
  );
  return (
    <Card tone="motor" style={styles.card}>
      <ItemRow leading={pictures}>
        <AppText variant="label" color="motor">
          {t(textKey)}
        </AppText>
      </ItemRow>
    </Card>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    card: {padding: 10, borderWidth: 0},
    limb: {padding: 6, borderRadius: radii.field},
    usedLimb: {backgroundColor: colors.surface},
    unusedLimb: {opacity: 0.3},
    mirrored: {transform: [{scaleX: -1}]},
    checkmark: {position: 'absolute', right: -4, bottom: -6},
  });

export default BodySideCard;
