import {StyleSheet} from 'react-native';

import AppText from './AppText';
import {Column} from './layout';
import PictureTile from './PictureTile';
import {useTheme} from '../src/theme';

const getPictureSize = ({isPatient, isCramped}) => {
  if (isCramped) {
    return 96;
  }
  return isPatient ? 160 : 120;
};

/** A picture, what the situation is, and as `children` what to do next. */
const EmptyState = ({picture, tone = 'primary', title, message, children}) => (
  <Column isCentered style={styles.container}>
    <PictureTile
      name={picture}
      tone={tone}
      size={getPictureSize(useTheme())}
      isRound
    />
    <AppText
      variant="subtitle"
      role="heading"
      align="center"
      style={styles.title}>
      {title}
    </AppText>
    {message && (
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    )}
    {children && (
      <Column gap={8} style={styles.actions}>
        {children}
      </Column>
    )}
  </Column>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingVertical: 24,
  },
  title: {marginTop: 8},
  actions: {alignSelf: 'stretch', marginTop: 12},
});

export default EmptyState;
