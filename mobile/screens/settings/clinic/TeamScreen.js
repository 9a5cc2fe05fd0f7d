import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import TherapistMenu from './TherapistMenu';
import TherapistRow from './TherapistRow';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useAccount} from '../../../src/context/DeviceContext';
import {useTherapists} from '../../../src/hooks/therapists';

const TeamScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const therapistsQuery = useTherapists();
  const [selectedId, setSelectedId] = useState(null);
  const selectedTherapist = therapistsQuery.data?.find(
    therapist => therapist.id === selectedId,
  );

  const header = (
    <ScreenHeader
      title={t('clinic.team.title')}
      subtitle={user.clinic.name}
      onBack={navigation.goBack}>
      {user.isAdmin && (
        <Button
          icon="add"
          label={t('common.add')}
          aria-label={t('clinic.add.title')}
          onPress={() => navigation.navigate('AddTherapist')}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        query={therapistsQuery}
        extraData={user}
        renderRow={therapist => (
          <TherapistRow
            therapist={therapist}
            isCurrentUser={therapist.id === user.id}
            onPress={
              user.isAdmin ? () => setSelectedId(therapist.id) : undefined
            }
          />
        )}
      />
      {selectedTherapist && (
        <TherapistMenu
          therapist={selectedTherapist}
          isCurrentUser={selectedId === user.id}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
};

export default TeamScreen;
