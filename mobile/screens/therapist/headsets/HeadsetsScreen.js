import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import HeadsetCard from './HeadsetCard';
import HeadsetDialog from './HeadsetDialog';
import Button from '../../../components/Button';
import HeadsetStatus from '../../../components/HeadsetStatus';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StaleDataBanner from '../../../components/StaleDataBanner';
import {useAccount} from '../../../src/context/DeviceContext';
import {useHeadsets} from '../../../src/hooks/headsets';

const HeadsetsScreen = () => {
  const {t} = useTranslation();
  const {isAdmin} = useAccount().user;
  const headsetsQuery = useHeadsets({isPolling: useIsFocused()});
  // Held here as {name, headset}, because the list recycles its rows.
  const [dialog, setDialog] = useState(null);
  const isEmpty = headsetsQuery.data?.length === 0;
  const openDialog = (name, headset) => setDialog({name, headset});
  const startPairing = () => openDialog('create');

  const closeDialog = () => {
    setDialog(null);
    if (dialog.name === 'code') {
      headsetsQuery.refetch();
    }
  };

  const header = (
    <ScreenHeader title={t('common.tabs.headsets')}>
      {isAdmin && !isEmpty && (
        <Button icon="add" label={t('headsets.pair')} onPress={startPairing} />
      )}
    </ScreenHeader>
  );

  return (
    <>
      <Screen
        header={header}
        isScrollable={isEmpty}
        onRefresh={headsetsQuery.refetch}>
        {isEmpty ? (
          <>
            <StaleDataBanner query={headsetsQuery} />
            <HeadsetStatus
              title={t('headsets.empty.title')}
              message={t(
                isAdmin ? 'headsets.empty.admin' : 'headsets.empty.therapist',
              )}>
              {isAdmin && (
                <Button
                  icon="add"
                  label={t('headsets.actions.create.title')}
                  onPress={startPairing}
                  style={styles.emptyAction}
                />
              )}
            </HeadsetStatus>
          </>
        ) : (
          <PagedList
            query={headsetsQuery}
            extraData={isAdmin}
            renderRow={headset => (
              <HeadsetCard
                headset={headset}
                isAdmin={isAdmin}
                onAction={openDialog}
              />
            )}
          />
        )}
      </Screen>
      {dialog && (
        <HeadsetDialog {...dialog} onOpen={openDialog} onClose={closeDialog} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  emptyAction: {alignSelf: 'stretch', marginTop: 12},
});

export default HeadsetsScreen;
