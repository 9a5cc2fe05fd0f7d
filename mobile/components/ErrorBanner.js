import Banner from './Banner';
import {useAnnouncement} from './useAnnouncement';
import {useFormat} from '../src/locales/useFormat';

/** Words and announces a failed action. Renders nothing without `error`. */
const ErrorBanner = ({error}) => {
  const {formatError} = useFormat();
  const message = error ? formatError(error) : null;

  useAnnouncement(message);

  return (
    message && (
      <Banner role="alert" tone="error" icon="alert-circle" message={message} />
    )
  );
};

export default ErrorBanner;
