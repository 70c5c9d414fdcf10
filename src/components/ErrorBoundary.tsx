import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { MessageState } from './MessageState';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Called before the children are mounted again. */
  onRecover: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that failed to render. The store is above it, so the draft survives. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  remountChildren = (): void => {
    this.props.onRecover();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageState
        icon={faTriangleExclamation}
        title="Something went wrong"
        message="Your draft and your saved plans are still here."
      >
        <Button label="Back to Live View" variant="primary" onPress={this.remountChildren} />
      </MessageState>
    );
  }
}
