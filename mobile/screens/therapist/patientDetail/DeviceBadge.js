import {useTranslation} from 'react-i18next';

import Badge from '../../../components/Badge';
import {DEVICE_ICONS} from '../library/LibraryCard';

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
