import AppText from '../../components/AppText';

/** The one short sentence that says what to do now. It is centred, so neglect does not hide it. */
const TaskPrompt = ({children}) => (
  <AppText variant="heading" align="center" aria-live="polite">
    {children}
  </AppText>
);

export default TaskPrompt;
