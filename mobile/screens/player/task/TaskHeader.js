import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import ProgressBar from '../../../components/ProgressBar';
import {EXERCISES} from '../../../exercises/registry';
import {useFormat} from '../../../src/locales/useFormat';

const useElapsedSec = ({elapsedSec}) =>
  useSyncExternalStore(elapsedSec.subscribe, elapsedSec.getState);

const RemainingTime = ({player, durationSec}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const time = formatClock(durationSec - useElapsedSec(player));
  return (
    <AppText variant="title" role="timer" numberOfLines={1}>
      {t('player.remaining', {time})}
    </AppText>
  );
};

const ElapsedBar = ({player, durationSec}) => (
  <ProgressBar share={useElapsedSec(player) / durationSec} />
);

const RepetitionCount = ({player: {tally}, exerciseId}) => {
  const {t} = useTranslation();
  const {rules, localeKey} = EXERCISES[exerciseId];
  const {repetitionCount} = rules.computeMetrics(
    useSyncExternalStore(tally.subscribe, tally.getState),
  );
  return (
    <Row
      gap={4}
      accessible
      role="img"
      aria-label={`${t(`${localeKey}.metrics.repetitionCount`)}: ${repetitionCount}`}>
      <Icon name="checkmark-circle" size={22} color="success" />
      <AppText variant="label" color="success">
        {repetitionCount}
      </AppText>
    </Row>
  );
};

const TaskHeader = ({assignment: {planItem, durationSec}, player}) => {
  const {t} = useTranslation();
  return (
    <Column gap={4}>
      <Row>
        <Column gap={0} fill>
          <AppText color="secondaryText" numberOfLines={1}>
            {t(`catalogue.titles.${planItem.exerciseId}`)}
          </AppText>
          <RemainingTime player={player} durationSec={durationSec} />
        </Column>
        <Button
          variant="tonal"
          isSecondary
          icon="pause"
          label={t('player.pause.action')}
          onPress={player.pause}
        />
      </Row>
      <Row>
        <Column fill>
          <ElapsedBar player={player} durationSec={durationSec} />
        </Column>
        <RepetitionCount player={player} exerciseId={planItem.exerciseId} />
      </Row>
    </Column>
  );
};

export default TaskHeader;
