import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePullToRefresh} from './usePullToRefresh';
import {useTheme, useThemedStyles} from '../src/theme';

const READABLE_WIDTH_DP = 680;
// It fits inside the gutter, so an exercise keeps its full width.
const ANCHOR_BAR_WIDTH_DP = 12;

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`
 * and `footer`, and content that scrolls unless `isScrollable` is false.
 * With neglect, a bar marks that edge and the content moves to the other one.
 */
const Screen = ({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  onRefresh,
  children,
}) => {
  const {neglectSide} = useTheme();
  const styles = useThemedStyles(createStyles);
  const refreshProps = usePullToRefresh(onRefresh);
  const {bottom} = useSafeAreaInsets();
  // The footer's background continues under the home indicator.
  const insetOverlap = {marginBottom: -bottom, paddingBottom: bottom};
  const columnStyle = [styles.column, !isFullWidth && styles.readable];

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.fill}>
          {header && <View style={[columnStyle, styles.header]}>{header}</View>}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[columnStyle, styles.content]}
              refreshControl={
                onRefresh && <RefreshControl {...refreshProps} />
              }>
              {children}
            </ScrollView>
          ) : (
            <View style={[columnStyle, styles.fixedContent]}>{children}</View>
          )}
        </View>
        {footer && (
          <View style={[styles.footerBar, insetOverlap]}>
            <View style={[styles.column, styles.readable, styles.footer]}>
              {footer}
            </View>
          </View>
        )}
        {Boolean(neglectSide) && (
          <View testID="anchor-bar" style={styles.anchorBar} />
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const getFooterLayout = ({colors, isPatient, isShort, neglectSide}) => {
  if (!isPatient) {
    return {
      frame: {flex: 1},
      footerBar: {
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderColor: colors.divider,
      },
    };
  }
  // In landscape, a patient's large buttons would leave a phone no height for content.
  if (isShort) {
    return {
      frame: {
        flex: 1,
        flexDirection: neglectSide === 'right' ? 'row-reverse' : 'row',
      },
      footerBar: {width: '40%', justifyContent: 'center'},
    };
  }
  return {frame: {flex: 1}, footerBar: {}};
};

const createStyles = theme => {
  const {colors, gutter, isShort, neglectSide, startAlignment} = theme;
  return StyleSheet.create({
    ...getFooterLayout(theme),
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    column: {
      width: '100%',
      alignSelf: neglectSide ? startAlignment : 'center',
      gap: 12,
      paddingHorizontal: gutter,
    },
    readable: {maxWidth: READABLE_WIDTH_DP},
    // Its bottom padding covers the content's top padding, so scrolled content stays clear of the title.
    header: {
      zIndex: 1,
      paddingTop: isShort ? 8 : 16,
      paddingBottom: 8,
      marginBottom: -8,
      backgroundColor: colors.background,
    },
    content: {flexGrow: 1, paddingTop: 12, paddingBottom: 16},
    fixedContent: {flex: 1, paddingTop: 12},
    footer: {gap: 8, paddingTop: 12, paddingBottom: 16},
    anchorBar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      ...(neglectSide === 'left' ? {left: 0} : {right: 0}),
      width: ANCHOR_BAR_WIDTH_DP,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  });
};

export default Screen;
