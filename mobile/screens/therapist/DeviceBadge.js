import {useTranslation} from 'react-i18next';

import Badge from '../../components/Badge';

export const DEVICE_ICONS = {
  tablet: 'tablet-landscape-outline',
  headset: 'glasses-outline',
};

const DeviceBadge = ({device}) => {
  const {t} = useTranslation();
  return (
    <Badge
      icon={DEVICE_ICONS[device]}
      label={t(`catalogue.devices.${device}`)}
    />
  );
};

export default DeviceBadge;
