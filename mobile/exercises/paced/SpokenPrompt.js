import {useIsTablet} from './useIsTablet';
import {useSpokenText} from './useSpokenText';
import AppText from '../../components/AppText';

const SpokenPrompt = ({text, isSpoken}) => {
  useSpokenText(text, isSpoken);
  const variant = useIsTablet() ? 'title' : 'heading';
  return (
    <AppText variant={variant} align="center" aria-live="polite">
      {text}
    </AppText>
  );
};

export default SpokenPrompt;
