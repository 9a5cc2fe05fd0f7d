import {useNavigation} from '@react-navigation/native';

import Button from './Button';
import DiscardGuard from './DiscardGuard';
import ErrorBanner from './ErrorBanner';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** The frame of a form. `mutation` supplies its progress and the default `error`. */
const FormScreen = ({
  title,
  submitLabel,
  mutation,
  error = mutation.error,
  hasChanges,
  onSubmit,
  children,
}) => {
  const navigation = useNavigation();
  const footer = (
    <>
      <ErrorBanner error={error} />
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
