import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {Column} from '../../../components/layout';
import {stripEmphasis} from '../../../components/RichText';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {EXERCISES} from '../../../exercises/registry';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useTheme} from '../../../src/theme';
import {convertToRemainingMinutes} from '../../../src/therapy/sessions';
import ListenButton from '../ListenButton';
import BodySideCard, {describeBodySide} from './BodySideCard';
import InstructionVideo from './InstructionVideo';
import RestWarning from './RestWarning';
import StepList from './StepList';

const useHasTwoColumns = () => {
  const {width, height} = useWindowDimensions();
  const {isWide, isShort, neglectSide} = useTheme();
  return isWide && width > height && !isShort && !neglectSide;
};

/**
 * Explains an `assignment`: {profile, planItem, level, durationSec}.
 * `children` are further ways to start it, or the only ones without `onStart`.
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
  const hasTwoColumns = useHasTwoColumns();
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);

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
  const steps = t(`${EXERCISES[exerciseId].localeKey}.steps`, {
    returnObjects: true,
  });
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
      subtitle={`${t('common.minutes', {count: convertToRemainingMinutes(durationSec)})} · ${t('common.level', {level})}`}
      onBack={onBack}>
      <ListenButton text={spokenText} isAutomatic={profile.aphasiaSupport} />
    </ScreenHeader>
  );
  const footer = (
    <Column gap={8} style={styles.actions}>
      {onStart && (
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
    </Column>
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
      <View style={hasTwoColumns ? styles.twoColumns : styles.oneColumn}>
        <Column fill={hasTwoColumns}>
          <InstructionVideo
            exercise={exercise}
            affectedSide={profile.affectedSide}
          />
        </Column>
        <Column fill={hasTwoColumns}>
          {bodySide && <BodySideCard bodySide={bodySide} />}
          <StepList exerciseId={exerciseId} />
          {patientInstructions !== '' && (
            <Banner
              tone="primary"
              icon="chatbubble-ellipses"
              title={t('player.instructions.fromTherapist')}>
              <AppText>{patientInstructions}</AppText>
            </Banner>
          )}
        </Column>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  oneColumn: {gap: 12},
  twoColumns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 32,
  },
  actions: {alignSelf: 'center', width: '100%', maxWidth: 640},
});

export default InstructionsView;
