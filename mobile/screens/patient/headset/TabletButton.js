import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';

const TabletButton = ({onPress, ...buttonProps}) => {
  const {t} = useTranslation();
  return (
    <Button
      icon="tablet-landscape-outline"
      label={t('headsets.useTablet')}
      onPress={() => onPress()}
      {...buttonProps}
    />
  );
};

export default TabletButton;
