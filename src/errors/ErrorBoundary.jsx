import { Component } from 'react';

import { ErrorScreen } from '@/errors/ErrorScreen';

/** A render error unmounts `children`, whose effect cleanups dispose of any session and so stop its sound. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }

    return this.props.children;
  }
}
