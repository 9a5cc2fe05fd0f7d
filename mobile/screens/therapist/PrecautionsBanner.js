import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';

const PrecautionsBanner = ({patient}) => {
  const {t} = useTranslation();
  return (
    patient.precautions !== '' && (
      <Banner
        tone="warning"
        icon="warning"
        title={t('patients.form.precautions')}
        message={patient.precautions}
      />
    )
  );
};

export default PrecautionsBanner;
