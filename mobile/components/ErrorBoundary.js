import {Component} from 'react';

/** Replaces `children` with `ErrorScreen` after a render error. React logs the error itself. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {ErrorScreen, children} = this.props;
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
