import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import SelfRating from './SelfRating';
import Card from '../../components/Card';
import {Row} from '../../components/layout';
import {useThemedStyles} from '../../src/theme';
import CheckMark from '../shared/CheckMark';
import TaskPrompt from '../shared/TaskPrompt';

const MAX_WIDTH_DP = 760;
const NARROW_CONTROLS_WIDTH_DP = 330;

/** Shows `children` on a card, then `cueButtons` and the ratings. A phone in landscape puts those beside it. */
const SelfRatedLayout = ({
  rating,
  isLocked,
  isCompact,
  cueButtons,
  onRate,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isSuccess = rating === 'saidIt';

  return (
    <View style={styles.layout}>
      <Card style={[styles.card, isSuccess && styles.success]}>
        {children}
        {isSuccess && <CheckMark parentSize={140} inset={8} />}
      </Card>
      <View style={styles.controls}>
        <Row gap={8}>{cueButtons}</Row>
        {!isCompact && (
          <View style={styles.question}>
            <TaskPrompt>{t('speech.ratingQuestion')}</TaskPrompt>
          </View>
        )}
        <SelfRating
          selectedRating={rating}
          disabled={isLocked}
          onRate={onRate}
        />
      </View>
    </View>
  );
};

const createStyles = ({tones, radii, isShort, neglectSide}) => {
  const rowDirection = neglectSide === 'right' ? 'row-reverse' : 'row';
  return StyleSheet.create({
    layout: {
      flex: 1,
      flexDirection: isShort ? rowDirection : 'column',
      alignSelf: 'center',
      gap: isShort ? 12 : 8,
      width: '100%',
      maxWidth: MAX_WIDTH_DP,
    },
    card: {flex: 1, gap: 6, padding: 10, borderRadius: radii.hero},
    success: {borderColor: tones.success.solid},
    controls: {
      alignSelf: 'center',
      gap: 8,
      width: isShort || neglectSide ? NARROW_CONTROLS_WIDTH_DP : '100%',
      maxWidth: '100%',
      maxHeight: '100%',
    },
    question: {marginTop: 4},
  });
};

export default SelfRatedLayout;
