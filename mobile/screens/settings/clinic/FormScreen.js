import {useNavigation} from '@react-navigation/native';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DiscardGuard from '../../therapist/DiscardGuard';

/** The frame of a form. `mutation` supplies its progress and error. */
const FormScreen = ({
  title,
  submitLabel,
  mutation,
  hasChanges,
  onSubmit,
  children,
}) => {
  const navigation = useNavigation();
  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={footer}>
      {children}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
};

export default FormScreen;
