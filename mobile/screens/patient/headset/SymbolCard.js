import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import PictureTile from '../../../components/PictureTile';
import {useTheme} from '../../../src/theme';

/** The picture by which the wearer recognises their own job. */
const SymbolCard = ({symbol}) => {
  const {t} = useTranslation();
  const {isCramped} = useTheme();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<PictureTile name={symbol} size={isCramped ? 64 : 88} />}
        title={t(`headsets.symbols.${symbol}`)}
        titleVariant={isCramped ? 'label' : 'heading'}
        subtitle={t('headsets.job.symbolHint')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {alignSelf: 'stretch', marginTop: 4}});

export default SymbolCard;
