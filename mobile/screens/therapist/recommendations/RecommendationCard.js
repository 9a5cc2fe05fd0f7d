import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AcceptButton from './AcceptButton';
import Evidence from './Evidence';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Checkbox from '../../../components/Checkbox';
import EqualColumns from '../../../components/EqualColumns';
import ExerciseTile from '../../../components/ExerciseTile';
import Icon from '../../../components/Icon';
import {Row} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import NoteDialog from '../../../components/NoteDialog';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useRejectRecommendation} from '../../../src/hooks/recommendations';
import {useTheme} from '../../../src/theme';

const CHANGED_FIELDS = {level: 'level', dose: 'minutes'};

const getActionName = ({kind, proposed, current}) => {
  if (kind !== 'level') {
    return kind;
  }
  return proposed.level > current.level ? 'raise' : 'lower';
};

const ValueChange = ({from, to}) => {
  const {t} = useTranslation();
  return (
    <Row
      gap={4}
      accessible
      role="img"
      aria-label={t('recommendations.fromTo', {from, to})}>
      <AppText variant="subtitle" color="secondaryText">
        {from}
      </AppText>
      <Icon name="arrow-forward" size={16} />
      <AppText variant="subtitle" color="link">
        {to}
      </AppText>
    </Row>
  );
};

const RecommendationCard = ({
  recommendation,
  isSelected,
  onToggle,
  onAccepted,
}) => {
  const {t} = useTranslation();
  const {id, patientId, exerciseId, kind, proposed, current, reason} =
    recommendation;
  const {isCramped} = useTheme();
  const exercise = useCatalogue()[exerciseId];
  const rejection = useRejectRecommendation(patientId);
  const [isRejecting, setIsRejecting] = useState(false);
  const action = t(`recommendations.actions.${getActionName(recommendation)}`);
  const exerciseTitle = t(`catalogue.titles.${exerciseId}`);
  const label = `${action}: ${exerciseTitle}`;
  const field = CHANGED_FIELDS[kind];

  const leading = (
    <>
      {onToggle && (
        <Checkbox label={label} isChecked={isSelected} onPress={onToggle} />
      )}
      {!isCramped && <ExerciseTile exercise={exercise} />}
    </>
  );

  return (
    <Card role="group" aria-label={label}>
      <ListRow
        leading={leading}
        title={action}
        titleVariant="heading"
        subtitle={exerciseTitle}
        trailing={
          field && <ValueChange from={current[field]} to={proposed[field]} />
        }
      />
      <AppText>{reason}</AppText>
      <Evidence recommendation={recommendation} exercise={exercise} />
      <EqualColumns>
        <Button
          variant="outline"
          label={t('recommendations.reject.action')}
          onPress={() => setIsRejecting(true)}
        />
        <AcceptButton
          variant="tonal"
          icon="checkmark"
          label={t('recommendations.accept')}
          recommendations={[recommendation]}
          onAccepted={onAccepted}
        />
      </EqualColumns>
      {isRejecting && (
        <NoteDialog
          title={t('recommendations.reject.title')}
          message={t(
            kind === 'add'
              ? 'recommendations.reject.addMessage'
              : 'recommendations.reject.changeMessage',
          )}
          noteLabel={t('recommendations.reject.reason')}
          confirmLabel={t('recommendations.reject.action')}
          mutation={rejection}
          onConfirm={rejectReason => rejection.mutate({id, rejectReason})}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
};

export default RecommendationCard;
