import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {useAnnouncement} from '../components/useAnnouncement';

const RenderErrorScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  // Cached data that caused the error would cause it again.
  const recovery = useMutation({
    mutationFn: () => queryClient.refetchQueries(),
    onSettled: onRetry,
  });
  useAnnouncement(t('common.renderError.title'));

  return (
    <Screen>
      <EmptyState
        picture="adhesive-bandage"
        tone="warning"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}>
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={recovery.isPending}
          onPress={() => recovery.mutate()}
        />
      </EmptyState>
    </Screen>
  );
};

export default RenderErrorScreen;
