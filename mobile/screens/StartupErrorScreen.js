import {useColorScheme} from 'react-native';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {useServices} from '../src/context/ServicesContext';
import {findSupportedLanguage, getTranslator} from '../src/locales';
import {ThemeProvider} from '../src/theme';

/** Shown when storage or a provider fails, so no preference is available. */
const StartupErrorScreen = ({onRetry}) => {
  const {t} = getTranslator(
    findSupportedLanguage(useServices().locale.getLanguages()),
  );
  return (
    <ThemeProvider isDark={useColorScheme() === 'dark'}>
      <Screen>
        <EmptyState
          picture="locked"
          title={t('auth.startup.title')}
          message={t('auth.startup.message')}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
};

export default StartupErrorScreen;
