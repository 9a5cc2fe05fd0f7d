import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import SpokenPrompt from './SpokenPrompt';
import Stage from './Stage';
import StageLayout from './StageLayout';
import AppText from '../../components/AppText';
import {Column} from '../../components/layout';
import Picture from '../../components/Picture';
import PillButton from '../shared/PillButton';

const CHECKS = [
  {name: 'chair', picture: 'chair'},
  {name: 'floor', picture: 'running-shoe'},
  {name: 'wellbeing', picture: 'relieved-face'},
];

/** Asks one question at a time before standing. A "no" shows advice and repeats the question. */
const SafetyCheck = ({area, narration, onInput, onPass}) => {
  const {t} = useTranslation();
  const [checkIndex, setCheckIndex] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const {name, picture} = CHECKS[checkIndex];

  const passCheck = () => {
    onInput();
    if (checkIndex === CHECKS.length - 1) {
      onPass();
    } else {
      setCheckIndex(checkIndex + 1);
    }
  };

  const renderPicture = ({width, height}) => (
    <Picture
      name={hasFailed ? 'raised-hand' : picture}
      size={0.6 * Math.min(width, height)}
    />
  );
  const stage = (
    <Stage
      tone={hasFailed ? 'warning' : 'motor'}
      renderContent={renderPicture}
    />
  );

  return (
    <StageLayout area={area} stage={stage}>
      <Column gap={4}>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('paced.safety.position', {
            number: checkIndex + 1,
            total: CHECKS.length,
          })}
        </AppText>
        <SpokenPrompt
          text={t(`paced.safety.${name}.${hasFailed ? 'advice' : 'question'}`)}
          narration={narration}
        />
      </Column>
      {hasFailed ? (
        <PillButton
          icon="refresh"
          label={t('paced.safety.retry')}
          onTap={() => setHasFailed(false)}
        />
      ) : (
        <>
          <PillButton
            variant="primary"
            icon="checkmark"
            label={t('paced.safety.yes')}
            onTap={passCheck}
          />
          <PillButton
            icon="close"
            label={t('paced.safety.no')}
            onTap={() => setHasFailed(true)}
          />
        </>
      )}
    </StageLayout>
  );
};

export default SafetyCheck;
