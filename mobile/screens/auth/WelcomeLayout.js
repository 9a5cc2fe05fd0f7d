import {StyleSheet, View} from 'react-native';

import WelcomeIllustration from './WelcomeIllustration';
import {Column} from '../../components/layout';
import Screen from '../../components/Screen';
import {useHasTwoColumns} from '../../components/useHasTwoColumns';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {useTheme} from '../../src/theme';

/** A sign-in form below the illustration, or beside it on a tablet in landscape. */
const WelcomeLayout = ({header, children}) => {
  const {isShort} = useTheme();
  const hasTwoColumns = useHasTwoColumns();
  const isTyping = useIsKeyboardVisible();
  const hasIllustration = hasTwoColumns || !(isTyping || isShort);

  return (
    <Screen header={header} isFullWidth={hasTwoColumns}>
      <View style={hasTwoColumns ? styles.twoColumns : styles.oneColumn}>
        {hasIllustration && (
          <Column fill={hasTwoColumns}>
            <WelcomeIllustration />
          </Column>
        )}
        <Column style={hasTwoColumns ? styles.sideForm : styles.oneColumn}>
          {children}
        </Column>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  oneColumn: {flexGrow: 1, gap: 12},
  twoColumns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 48,
    paddingHorizontal: 24,
    paddingBottom: 48,
  },
  sideForm: {width: '40%'},
});

export default WelcomeLayout;
