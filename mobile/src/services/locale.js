import {getLocales} from 'react-native-localize';

export const locale = {
  getLanguages: () => getLocales().map(entry => entry.languageCode),
};
