import {useTranslation} from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';
import Icon from './Icon';
import {Column} from './layout';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** A Dialog of `options`, each {value, label, icon}. */
const MenuDialog = ({title, options, onSelect, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Column gap={4}>
        {options.map(({value, label, icon}) => (
          <Touchable
            key={value}
            aria-label={label}
            onPress={() => onSelect(value)}>
            <ListRow
              leading={icon && <Icon name={icon} color="link" />}
              title={label}
            />
          </Touchable>
        ))}
      </Column>
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default MenuDialog;
