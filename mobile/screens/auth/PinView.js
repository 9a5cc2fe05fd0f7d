import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import {Spacer} from '../../components/layout';
import PinPad from '../../components/PinPad';
import Screen from '../../components/Screen';
import {MIN_PIN_LENGTH} from '../../src/account/pin';

/** Asks for a PIN and passes it to `onSubmit`. `children` go under the keys. */
const PinView = ({header, notice, error, isLoading, onSubmit, children}) => {
  const {t} = useTranslation();
  const [pin, setPin] = useState('');

  const submitPin = () => {
    onSubmit(pin);
    setPin('');
  };

  const footer = (
    <Button
      label={t('common.continue')}
      trailingIcon="arrow-forward"
      disabled={pin.length < MIN_PIN_LENGTH && !isLoading}
      isLoading={isLoading}
      onPress={submitPin}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {error ? <ErrorBanner error={error} /> : notice}
      <Spacer />
      <PinPad value={pin} onChange={setPin} />
      <Spacer />
      {children}
    </Screen>
  );
};

export default PinView;
