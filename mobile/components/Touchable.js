import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: it has a role and shows that it is pressed. */
const Touchable = ({role = 'button', style, ...pressableProps}) => (
  <Pressable
    role={role}
    {...pressableProps}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.7}});

export default Touchable;
