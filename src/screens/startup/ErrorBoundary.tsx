import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  /** `hasRecovered` lets the app skip restored state that may have caused the error. */
  children: (hasRecovered: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  status: 'running' | 'failed' | 'recovered';
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { status: 'running' };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: 'failed' };
  }

  override render(): ReactNode {
    if (this.state.status === 'failed') {
      return (
        <FailureScreen cause="render" onRetry={() => this.setState({ status: 'recovered' })} />
      );
    }
    return this.props.children(this.state.status === 'recovered');
  }
}
