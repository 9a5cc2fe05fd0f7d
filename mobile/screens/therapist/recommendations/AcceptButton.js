import {useTranslation} from 'react-i18next';

import {useToast} from '../../../src/context/ToastContext';
import {useAcceptRecommendations} from '../../../src/hooks/recommendations';
import {useFormat} from '../../../src/locales/useFormat';
import PublishButton from '../plan/PublishButton';

/** Accepts `recommendations` as one plan version. */
const AcceptButton = ({recommendations, onAccepted, ...buttonProps}) => {
  const {t} = useTranslation();
  const {formatError} = useFormat();
  const showToast = useToast();
  const {patientId} = recommendations[0];
  const acceptance = useAcceptRecommendations(patientId);
  const ids = recommendations.map(({id}) => id);

  // The refreshed list unmounts this button, so the outcome goes to a toast.
  const acceptRecommendations = async () => {
    try {
      const {version} = await acceptance.mutateAsync(ids);
      showToast(t('plan.published', {version}));
      onAccepted?.();
    } catch (error) {
      showToast(formatError(error));
    }
  };

  return (
    <PublishButton
      {...buttonProps}
      patientId={patientId}
      acceptedIds={ids}
      isLoading={acceptance.isPending}
      onPublish={acceptRecommendations}
    />
  );
};

export default AcceptButton;
