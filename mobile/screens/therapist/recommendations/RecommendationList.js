import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useToast} from '../../../src/context/ToastContext';
import {useRunEngine} from '../../../src/hooks/recommendations';
import {useTheme} from '../../../src/theme';
import PrecautionsBanner from '../PrecautionsBanner';
import AcceptButton from './AcceptButton';
import RecommendationCard from './RecommendationCard';
import {toggleValue} from '../../../components/toggleValue';

const RecommendationList = ({patient, recommendations}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCramped} = useTheme();
  const showToast = useToast();
  const engineRun = useRunEngine(patient.id);
  const [selectedIds, setSelectedIds] = useState([]);
  const selected = recommendations.filter(({id}) => selectedIds.includes(id));
  const isEmpty = recommendations.length === 0;
  const hasMultiple = recommendations.length > 1;

  const runEngine = () =>
    engineRun.mutate(undefined, {
      onSuccess: result =>
        showToast(
          t('recommendations.engineResult', {
            count: result.recommendations.length,
          }),
        ),
    });

  const renderEngineButton = variant => (
    <Button
      variant={variant}
      icon="refresh"
      label={t('recommendations.runEngine')}
      isLoading={engineRun.isPending}
      onPress={runEngine}
    />
  );

  const header = (
    <ScreenHeader
      title={t('recommendations.title')}
      subtitle={patient.displayName}
      onBack={navigation.goBack}>
      {!isEmpty && !isCramped && (
        <IconButton
          icon="refresh"
          label={t('recommendations.runEngine')}
          disabled={engineRun.isPending}
          onPress={runEngine}
        />
      )}
    </ScreenHeader>
  );
  const footer = hasMultiple && (
    <AcceptButton
      icon="checkmark-done"
      label={t(
        selected.length > 0
          ? 'recommendations.acceptSelected'
          : 'recommendations.acceptAll',
        {
          selectedCount: selected.length || recommendations.length,
          version: recommendations[0].planVersion + 1,
        },
      )}
      recommendations={selected.length > 0 ? selected : recommendations}
      onAccepted={navigation.goBack}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ErrorBanner error={engineRun.error} />
      {isEmpty ? (
        <EmptyState
          picture="light-bulb"
          tone="warning"
          title={t('recommendations.empty.title')}
          message={t('recommendations.empty.message')}>
          {renderEngineButton('primary')}
          <Button
            variant="tonal"
            label={t('plan.edit')}
            onPress={() =>
              navigation.replace('PlanEditor', {patientId: patient.id})
            }
          />
        </EmptyState>
      ) : (
        <PrecautionsBanner patient={patient} />
      )}
      {recommendations.map(recommendation => (
        <RecommendationCard
          key={recommendation.id}
          recommendation={recommendation}
          isSelected={selected.includes(recommendation)}
          onToggle={
            hasMultiple
              ? () =>
                  setSelectedIds(toggleValue(selectedIds, recommendation.id))
              : undefined
          }
          onAccepted={navigation.goBack}
        />
      ))}
      {hasMultiple && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('recommendations.expiryHint')}
        </AppText>
      )}
      {!isEmpty && isCramped && renderEngineButton('tonal')}
    </Screen>
  );
};

export default RecommendationList;
