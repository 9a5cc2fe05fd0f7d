import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

/** Fills its parent and gives every touch to `gesture`, in its own coordinates. */
const TouchField = ({gesture, children}) => (
  <GestureDetector gesture={gesture}>
    <View collapsable={false} style={styles.field}>
      {children}
    </View>
  </GestureDetector>
);

const styles = StyleSheet.create({field: {flex: 1, pointerEvents: 'box-only'}});

export default TouchField;
