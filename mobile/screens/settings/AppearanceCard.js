import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ChoiceField from '../../components/fields/ChoiceField';
import {usePreferences} from '../../src/context/DeviceContext';
import {
  useSetLanguage,
  useUpdatePreferences,
} from '../../src/hooks/preferences';
import {LANGUAGE_OPTIONS} from '../../src/locales';

const TEXT_SCALES = {normal: 1, large: 1.25, largest: 1.5};
const COLOR_SCHEMES = ['system', 'light', 'dark'];

const AppearanceCard = () => {
  const {t, i18n} = useTranslation();
  const {textScale, colorScheme} = usePreferences();
  const {mutate: updatePreferences, error} = useUpdatePreferences();
  const setLanguage = useSetLanguage();

  return (
    <Card>
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={value => setLanguage.mutate(value)}
      />
      <ChoiceField
        label={t('settings.textSize.label')}
        options={Object.entries(TEXT_SCALES).map(([name, value]) => ({
          value,
          label: t(`settings.textSize.${name}`),
        }))}
        value={textScale}
        onChange={value => updatePreferences({textScale: value})}
      />
      <ChoiceField
        label={t('settings.colors.label')}
        options={COLOR_SCHEMES.map(value => ({
          value,
          label: t(`settings.colors.${value}`),
        }))}
        value={colorScheme}
        onChange={value => updatePreferences({colorScheme: value})}
      />
      <ErrorBanner error={error ?? setLanguage.error} />
    </Card>
  );
};

export default AppearanceCard;
