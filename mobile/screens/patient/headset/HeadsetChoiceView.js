import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import HeadsetHeader from './HeadsetHeader';
import TabletButton from './TabletButton';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import HeadsetTile from '../../../components/HeadsetTile';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import {useSendJob} from '../../../src/hooks/headsetJobs';
import {useTheme} from '../../../src/theme';
import {
  AVAILABILITY_TONES,
  getAvailability,
} from '../../../src/therapy/headsets';

const HeadsetOption = ({headset, isSending, disabled, onPress}) => {
  const {t} = useTranslation();
  const {colors, isCramped} = useTheme();
  const availability = getAvailability(headset);
  const subtitle = [
    t(headset.lentToId ? 'headsets.choice.own' : 'headsets.inClinic'),
    t(`headsets.availability.${availability}`),
  ].join(' · ');

  return (
    <Card
      aria-label={`${headset.label}, ${subtitle}`}
      isSelected={isSending}
      disabled={disabled}
      onPress={onPress}>
      <ListRow
        leading={
          !isCramped && (
            <HeadsetTile tone={AVAILABILITY_TONES[availability]} size={60} />
          )
        }
        title={headset.label}
        subtitle={subtitle}
        trailing={
          isSending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="chevron-forward" color="secondaryText" />
          )
        }
      />
    </Card>
  );
};

/** Sends `assignment` to one of `headsets`. A single headset needs no choice. */
const HeadsetChoiceView = ({
  assignment,
  headsets,
  onJob,
  onUseTablet,
  onClose,
}) => {
  const {t} = useTranslation();
  const {
    mutate,
    isPending,
    variables: chosenId,
    error,
  } = useSendJob(assignment);
  const sendJob = headset => mutate(headset.id, {onSuccess: job => onJob(job)});
  const title = t('headsets.choice.title');

  const sendToOnlyHeadset = useEffectEvent(() => {
    if (headsets.length === 1) {
      sendJob(headsets[0]);
    }
  });
  useEffect(() => sendToOnlyHeadset(), []);

  return (
    <Screen
      header={
        <HeadsetHeader
          assignment={assignment}
          spokenText={title}
          onBack={onClose}
        />
      }
      footer={
        <TabletButton
          variant="outline"
          isSecondary
          disabled={isPending}
          onPress={onUseTablet}
        />
      }>
      <AppText variant="subtitle" role="heading">
        {title}
      </AppText>
      {error?.fieldErrors?.headsetId ? (
        <Banner
          role="alert"
          tone="warning"
          icon="alert-circle"
          message={t('headsets.choice.unavailable')}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      {headsets.map(headset => (
        <HeadsetOption
          key={headset.id}
          headset={headset}
          isSending={isPending && headset.id === chosenId}
          disabled={isPending}
          onPress={() => sendJob(headset)}
        />
      ))}
    </Screen>
  );
};

export default HeadsetChoiceView;
