import Banner from './Banner';
import {useAnnouncement} from './useAnnouncement';
import {useFormat} from '../src/locales/useFormat';

/** Shows and announces the message for `error`. Renders nothing without `error`. */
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
