import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import {Row} from '../../../components/layout';
import DeviceBadge from '../DeviceBadge';

/** An exercise's body side, devices, method, precautions and metrics. */
const ExerciseFacts = ({exercise}) => {
  const {t} = useTranslation();
  return (
    <>
      <Row gap={6} wrap>
        <Badge
          tone={exercise.discipline}
          icon="body-outline"
          label={t(`library.bodySides.${exercise.bodySide}`)}
        />
        {exercise.devices.map(device => (
          <DeviceBadge key={device} device={device} />
        ))}
      </Row>
      <Card>
        <CardHeader title={t('library.method')} />
        <AppText>{t(`library.methods.${exercise.id}`)}</AppText>
      </Card>
      <Banner
        tone="warning"
        icon="warning"
        title={t('patients.form.precautions')}
        message={exercise.precautions
          .map(name => t(`library.precautions.${name}`))
          .join('\n')}
      />
      <Card>
        <CardHeader title={t('library.metrics')} />
        <Row gap={6} wrap>
          {exercise.metrics.map(name => (
            <Badge
              key={name}
              tone="primary"
              label={t(`catalogue.metrics.${name}`)}
            />
          ))}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t(
            exercise.isSelfScored
              ? 'library.selfScoredTarget'
              : 'library.target',
            {score: exercise.targetScore},
          )}
        </AppText>
      </Card>
    </>
  );
};

export default ExerciseFacts;
