import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Logo from '../components/Logo';
import Touchable from '../components/Touchable';
import {useThemedStyles} from '../src/theme';

/** The bottom tab bar, or a navigation rail when `tabBarPosition` is "left". */
const TabBar = ({state, descriptors, navigation}) => {
  const styles = useThemedStyles(createStyles);
  const isRail =
    descriptors[state.routes[state.index].key].options.tabBarPosition ===
    'left';

  return (
    <SafeAreaView
      edges={isRail ? ['top', 'bottom', 'left'] : ['bottom', 'left', 'right']}
      style={isRail ? styles.rail : styles.bar}>
      {isRail && <Logo size={44} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const {title, iconName} = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, !isRail && styles.barTab]}>
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}>
                <Icon
                  name={isSelected ? iconName : `${iconName}-outline`}
                  size={24}
                  color={color}
                />
              </View>
              <AppText
                variant={isSelected ? 'captionLabel' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.1}
                style={styles.label}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
};

const createStyles = ({
  colors,
  tones,
  typography,
  isPatient,
  isWide,
  neglectSide,
  rowDirection,
}) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    barTabs: {
      flexDirection: rowDirection,
      justifyContent: neglectSide ? 'flex-start' : 'center',
    },
    rail: {
      alignItems: 'center',
      gap: 16,
      paddingTop: 20,
      paddingHorizontal: 8,
      borderRightWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    railTabs: {gap: 8, minWidth: 76},
    tab: {
      alignItems: 'center',
      gap: 2,
      paddingVertical: 8,
    },
    // With neglect the tabs gather on the other side.
    barTab: neglectSide
      ? {paddingHorizontal: isWide ? 48 : 10}
      : {flexGrow: 1, maxWidth: 220},
    indicator: {
      width: 60,
      height: 32,
      borderRadius: 16,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedIndicator: {backgroundColor: tones.primary.background},
    // Every label must fit on one line of a 360 dp phone.
    label: {
      fontSize: Math.min(typography.caption.fontSize, isPatient ? 18 : 14),
      lineHeight: 22,
    },
  });

export default TabBar;
