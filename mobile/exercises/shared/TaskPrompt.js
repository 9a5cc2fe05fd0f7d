import AppText from '../../components/AppText';
import {useTheme} from '../../src/theme';

/** The one short sentence that says what to do now. It is centred, so neglect does not hide it. */
const TaskPrompt = ({children}) => {
  const {isTablet} = useTheme();
  return (
    <AppText
      variant={isTablet ? 'subtitle' : 'heading'}
      align="center"
      aria-live="polite">
      {children}
    </AppText>
  );
};

export default TaskPrompt;
