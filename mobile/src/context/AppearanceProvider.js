import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';

import {findSupportedLanguage, getTranslator} from '../locales';
import {ThemeProvider} from '../theme';
import {useAccount, usePreferences} from './DeviceContext';
import {useServices} from './ServicesContext';
import {ToastProvider} from './ToastContext';

/** Applies the account's language, and the preferred colour scheme and text size. */
export const AppearanceProvider = ({children}) => {
  const {locale} = useServices();
  const {user, registration} = useAccount();
  const preferences = usePreferences();
  const systemScheme = useColorScheme();

  const scheme =
    preferences.colorScheme === 'system'
      ? systemScheme
      : preferences.colorScheme;
  const language =
    (user ?? registration?.user)?.language ??
    findSupportedLanguage(locale.getLanguages());

  return (
    <I18nextProvider i18n={getTranslator(language)}>
      <ThemeProvider
        isDark={scheme === 'dark'}
        textScale={preferences.textScale}
        audience={user?.role ?? 'patient'}>
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
};
