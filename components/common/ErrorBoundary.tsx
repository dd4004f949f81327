import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retry` renders the children again. */
  renderFallback: (retry: () => void) => ReactNode;
  onError: () => void;
  children: ReactNode;
}

/** Shows a fallback in place of children that have thrown. React offers this only to a class. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasFailed ? renderFallback(() => this.setState({ hasFailed: false })) : children;
  }
}
