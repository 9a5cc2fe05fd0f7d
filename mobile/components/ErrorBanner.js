import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import Banner from './Banner';
import {useFormat} from '../src/locales/useFormat';

/** Words and announces a failed action. Renders nothing without `error`. */
const ErrorBanner = ({error}) => {
  const {formatError} = useFormat();
  const message = error ? formatError(error) : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    message && (
      <Banner role="alert" tone="error" icon="alert-circle" message={message} />
    )
  );
};

export default ErrorBanner;
