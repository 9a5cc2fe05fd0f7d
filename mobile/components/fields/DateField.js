import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../src/context/ServicesContext';
import {LANGUAGES} from '../../src/locales';
import {useFormat} from '../../src/locales/useFormat';
import {useTheme, useThemedStyles} from '../../src/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame, {createInputStyles} from './FieldFrame';

const MODES = {
  date: {
    valueFormat: 'YYYY-MM-DD',
    icon: 'calendar-outline',
    formatterName: 'formatDate',
  },
  time: {
    valueFormat: 'HH:mm',
    icon: 'time-outline',
    formatterName: 'formatTime',
  },
};

/** Opens the system's picker. `value` is YYYY-MM-DD, or HH:mm when `mode` is "time". */
const DateField = ({
  label,
  hint,
  error,
  value,
  onChange,
  mode = 'date',
  ...pickerProps
}) => {
  const {t, i18n} = useTranslation();
  const {DateTimePicker} = useServices();
  const {isDark} = useTheme();
  const styles = useThemedStyles(createInputStyles);
  const [isOpen, setIsOpen] = useState(false);
  const {valueFormat, icon, formatterName} = MODES[mode];
  const formatValue = useFormat()[formatterName];
  const date = value ? moment(value, valueFormat).toDate() : undefined;
  const text = date ? formatValue(date) : t('common.choose');

  const confirmDate = pickedDate => {
    setIsOpen(false);
    onChange(moment(pickedDate).format(valueFormat));
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, error && styles.invalid]}>
        <AppText style={styles.text}>{text}</AppText>
        <View style={styles.adornment}>
          <Icon name={icon} color="secondaryText" />
        </View>
      </Touchable>
      <DateTimePicker
        isVisible={isOpen}
        mode={mode}
        date={date}
        locale={LANGUAGES[i18n.language].tag}
        isDarkModeEnabled={isDark}
        themeVariant={isDark ? 'dark' : 'light'}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
        {...pickerProps}
      />
    </FieldFrame>
  );
};

export default DateField;
