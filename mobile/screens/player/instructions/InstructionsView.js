import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import HeadsetPreview from './HeadsetPreview';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {stripEmphasis} from '../../../components/RichText';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TwoColumns from '../../../components/TwoColumns';
import {EXERCISES} from '../../../exercises/registry';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useTheme} from '../../../src/theme';
import {convertToRemainingMinutes} from '../../../src/therapy/sessions';
import ListenButton from '../ListenButton';
import BodySideCard from './BodySideCard';
import InstructionVideo from './InstructionVideo';
import RestWarning from './RestWarning';
import StepList from './StepList';
import {useHasTwoColumns} from '../../../components/useHasTwoColumns';
import {useBackAction} from '../../../src/hooks/useBackAction';
import {describeBodySide} from '../../../src/therapy/bodySide';

/**
 * Explains an `assignment`: {profile, planItem, level, durationSec}.
 * `children` are further ways to start it, or the only ones for a headset-only item.
 */
const InstructionsView = ({
  assignment,
  needsRest = false,
  onStart,
  onBack,
  children,
}) => {
  const {t} = useTranslation();
  const {profile, planItem, level, durationSec} = assignment;
  const {exerciseId, patientInstructions, requiresAssistance} = planItem;
  const exercise = useCatalogue()[exerciseId];
  const {isCramped} = useTheme();
  const hasTwoColumns = useHasTwoColumns();
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);
  useBackAction(onBack);

  if (needsRest && !isWarningDismissed) {
    return (
      <RestWarning
        assignment={assignment}
        onContinue={() => setIsWarningDismissed(true)}
        onBack={onBack}
      />
    );
  }

  const bodySide = describeBodySide(exercise, profile.affectedSide);
  const isHeadsetOnly = planItem.device === 'headset';
  const stepsKey = isHeadsetOnly
    ? 'headsets.steps'
    : `${EXERCISES[exerciseId].localeKey}.steps`;
  const steps = t(stepsKey, {returnObjects: true});
  const spokenText = [
    requiresAssistance && t('player.instructions.assistance'),
    bodySide && t(bodySide.textKey),
    ...steps.map(stripEmphasis),
    patientInstructions,
  ]
    .filter(Boolean)
    .join(' ');

  const header = (
    <ScreenHeader
      title={t(`catalogue.titles.${exerciseId}`)}
      subtitle={[
        t('common.minutes', {count: convertToRemainingMinutes(durationSec)}),
        t('common.level', {level}),
      ].join(isCramped ? '\n' : ' · ')}
      onBack={onBack}>
      <ListenButton text={spokenText} isAutomatic={profile.aphasiaSupport} />
    </ScreenHeader>
  );
  const footer = (
    <>
      {!isHeadsetOnly && (
        <Button
          icon={requiresAssistance ? 'checkmark-circle' : 'play'}
          label={t(
            requiresAssistance
              ? 'player.instructions.confirmAssistance'
              : 'player.instructions.start',
          )}
          onPress={onStart}
        />
      )}
      {children}
    </>
  );

  return (
    <Screen header={header} footer={footer} isFullWidth={hasTwoColumns}>
      {requiresAssistance && (
        <Banner
          tone="warning"
          icon="people"
          message={t('player.instructions.assistance')}
        />
      )}
      <TwoColumns
        isCentered
        leading={
          isHeadsetOnly ? (
            <HeadsetPreview exercise={exercise} />
          ) : (
            <InstructionVideo
              exercise={exercise}
              affectedSide={profile.affectedSide}
            />
          )
        }>
        {bodySide && <BodySideCard bodySide={bodySide} />}

        {patientInstructions !== '' && (
          <Banner
            tone="primary"
            icon="chatbubble-ellipses"
            title={t('player.instructions.fromTherapist')}>
            <AppText>{patientInstructions}</AppText>
          </Banner>
        )}
        <StepList stepsKey={stepsKey} />
      </TwoColumns>
    </Screen>
  );
};

export default InstructionsView;
