import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {usePullToRefresh} from './usePullToRefresh';
import {useThemedStyles} from '../src/theme';

const READABLE_WIDTH_DP = 680;

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`
 * and `footer`, and content that scrolls unless `isScrollable` is false.
 */
const Screen = ({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  onRefresh,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const refreshProps = usePullToRefresh(onRefresh);
  const columnStyle = [styles.column, !isFullWidth && styles.readable];

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={[columnStyle, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.content]}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}>
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fixedContent]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const createStyles = ({colors, gutter, isPatient}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    column: {
      width: '100%',
      alignSelf: 'center',
      gap: 12,
      paddingHorizontal: gutter,
    },
    readable: {maxWidth: READABLE_WIDTH_DP},
    header: {paddingTop: 16},
    content: {flexGrow: 1, paddingTop: 12, paddingBottom: 16},
    fixedContent: {flex: 1, paddingTop: 12},
    footerBar: isPatient
      ? {}
      : {
          backgroundColor: colors.surface,
          borderTopWidth: 1,
          borderColor: colors.divider,
        },
    footer: {gap: 8, paddingTop: 12, paddingBottom: 16},
  });

export default Screen;
