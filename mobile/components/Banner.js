import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import {Column} from './layout';
import Touchable from './Touchable';
import {useTheme} from '../src/theme';

/** A tinted message. With `onPress` it is a control that ends in `actionLabel` or a chevron. */
const Banner = ({
  tone = 'information',
  icon,
  title,
  message,
  actionLabel,
  children,
  ...containerProps
}) => {
  const {tones, radii, isCramped, neglectSide, rowDirection} = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const isActionBelow = isCramped || Boolean(neglectSide);
  const action = actionLabel && (
    <AppText variant="label" color={tone}>
      {actionLabel}
    </AppText>
  );

  return (
    <Container
      {...containerProps}
      style={[
        styles.banner,
        {
          flexDirection: rowDirection,
          backgroundColor: tones[tone].background,
          borderRadius: radii.card,
        },
      ]}>
      {icon && <Icon name={icon} size={26} color={tone} />}
      <Column gap={2} fill>
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant={title ? 'caption' : 'body'} color={tone}>
            {message}
          </AppText>
        )}
        {children}
        {isActionBelow && action}
      </Column>
      {!isActionBelow && action}
      {containerProps.onPress && !action && (
        <Icon name="chevron-forward" color={tone} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    padding: 12,
  },
});

export default Banner;
