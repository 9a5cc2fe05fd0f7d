import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {
  isPainRecommendation,
  usePendingRecommendations,
} from '../../../src/hooks/recommendations';

/** Calls `onPublish`, after a warning if that would expire a recommendation about pain. */
const PublishButton = ({
  patientId,
  acceptedIds = [],
  isLoading,
  onPublish,
  ...buttonProps
}) => {
  const {t} = useTranslation();
  const {refetch} = usePendingRecommendations(patientId);
  const [isChecking, setIsChecking] = useState(false);
  const [expiringRecommendations, setExpiringRecommendations] = useState([]);

  const publishPlan = () => {
    setExpiringRecommendations([]);
    onPublish();
  };

  // Pain may have been reported since the screen opened, so the check asks the server.
  const checkAndPublish = async () => {
    setIsChecking(true);
    const {data: pendingRecommendations = []} = await refetch();
    setIsChecking(false);
    const unacceptedRecommendations = pendingRecommendations
      .filter(isPainRecommendation)
      .filter(({id}) => !acceptedIds.includes(id));
    if (unacceptedRecommendations.length > 0) {
      setExpiringRecommendations(unacceptedRecommendations);
    } else {
      publishPlan();
    }
  };

  return (
    <>
      <Button
        {...buttonProps}
        isLoading={isLoading || isChecking}
        onPress={checkAndPublish}
      />
      {expiringRecommendations.length > 0 && (
        <ConfirmDialog
          title={t('plan.painWarning.title')}
          message={t('plan.painWarning.message')}
          confirmLabel={t('plan.painWarning.action')}
          isDestructive
          onConfirm={publishPlan}
          onClose={() => setExpiringRecommendations([])}>
          {expiringRecommendations.map(({id, exerciseId, reason}) => (
            <Banner
              key={id}
              tone="error"
              icon="alert-circle"
              title={t(`catalogue.titles.${exerciseId}`)}
              message={reason}
            />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
};

export default PublishButton;
