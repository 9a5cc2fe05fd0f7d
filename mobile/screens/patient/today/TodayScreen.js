import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import Greeting from './Greeting';
import InterruptedSessionCard from './InterruptedSessionCard';
import SyncBanner from './SyncBanner';
import TodayPlan from './TodayPlan';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import EqualColumns from '../../../components/EqualColumns';
import Screen from '../../../components/Screen';
import {useTherapyRecordQuery} from '../../../src/hooks/therapyRecord';
import HeadsetResultBanner from '../headset/HeadsetResultBanner';

const TodayScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {data: record, refetch, isFetching} = useTherapyRecordQuery();

  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  return (
    <Screen onRefresh={refetch}>
      <Greeting />
      <InterruptedSessionCard />
      <HeadsetResultBanner />
      {record.plans.length > 0 ? (
        <TodayPlan />
      ) : (
        <>
          <SyncBanner />
          <EmptyState
            picture="potted-plant"
            tone="motor"
            title={t('today.noPlan.title')}
            message={t('today.noPlan.message')}>
            <Button
              variant="tonal"
              icon="refresh"
              label={t('today.noPlan.action')}
              isLoading={isFetching}
              onPress={() => refetch()}
            />
          </EmptyState>
        </>
      )}
      <EqualColumns>
        {record.plans.length > 0 && (
          <Button
            variant="text"
            icon="refresh"
            label={t('today.refresh')}
            isLoading={isFetching}
            onPress={() => refetch()}
          />
        )}
        <Button
          variant="text"
          icon="call-outline"
          label={t('help.open')}
          onPress={() => navigation.navigate('Help')}
        />
      </EqualColumns>
    </Screen>
  );
};

export default TodayScreen;
