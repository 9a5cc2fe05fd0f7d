import AppText from '../../components/AppText';
import {useTheme} from '../../src/theme';
import {useNarration} from '../shared/useNarration';

const SpokenPrompt = ({text, narration}) => {
  useNarration(text, narration);
  const variant = useTheme().isTablet ? 'title' : 'heading';
  return (
    <AppText variant={variant} align="center" aria-live="polite">
      {text}
    </AppText>
  );
};

export default SpokenPrompt;
