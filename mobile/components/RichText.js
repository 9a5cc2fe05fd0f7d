import {Trans} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';

import AppText from './AppText';
import {FONTS} from '../src/theme/tokens';

/** Returns locale `text` without its <b> tags, for speech. */
export const stripEmphasis = text => text.replace(/<\/?b>/g, '');

/** Locale text whose key words are marked with <b>. It takes no text from users. */
const RichText = ({i18nKey, ...textProps}) => (
  <AppText {...textProps}>
    <Trans i18nKey={i18nKey} components={{b: <Text style={styles.bold} />}} />
  </AppText>
);

const styles = StyleSheet.create({bold: {fontFamily: FONTS.bold}});

export default RichText;
