import {I18nextProvider} from 'react-i18next';

import {getTranslator} from '../../../src/locales';
import {ThemeProvider} from '../../../src/theme';

/** Shows `children` in the language and layout of the patient with `profile`. */
const PatientAppearance = ({profile, children}) => (
  <I18nextProvider i18n={getTranslator(profile.language)}>
    <ThemeProvider audience="patient" neglectSide={profile.neglectSide}>
      {children}
    </ThemeProvider>
  </I18nextProvider>
);

export default PatientAppearance;
