import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import PinView from './PinView';
import Banner from '../../components/Banner';
import ScreenHeader from '../../components/ScreenHeader';

/** Asks for a new PIN twice, and passes it to `onSubmit` when both match. */
const NewPinView = ({purposeText, error, isLoading, onSubmit, onBack}) => {
  const {t} = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const step = firstPin ? 'repeat' : 'choose';

  const submitPin = pin => {
    setIsMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) {
      onSubmit(pin);
    } else {
      setFirstPin(firstPin ? null : pin);
    }
  };

  const header = (
    <ScreenHeader
      title={t(`auth.pin.${step}.title`)}
      subtitle={t(`auth.pin.${step}.message`)}
      onBack={firstPin ? () => setFirstPin(null) : onBack}
    />
  );

  return (
    <PinView
      header={header}
      notice={
        <Banner tone="primary" icon="lock-closed" message={purposeText} />
      }
      error={isMismatch ? {code: 'pin_mismatch'} : error}
      isLoading={isLoading}
      onSubmit={submitPin}
    />
  );
};

export default NewPinView;
