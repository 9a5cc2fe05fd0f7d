import {useIsTablet} from './useIsTablet';
import AppText from '../../components/AppText';
import {useNarration} from '../shared/useNarration';

const SpokenPrompt = ({text, narration}) => {
  useNarration(text, narration);
  const variant = useIsTablet() ? 'title' : 'heading';
  return (
    <AppText variant={variant} align="center" aria-live="polite">
      {text}
    </AppText>
  );
};

export default SpokenPrompt;
