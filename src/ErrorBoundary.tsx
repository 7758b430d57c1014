import { Component, type ComponentType, type ReactNode } from 'react';

import type { CrashReporter } from '@/services';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  Fallback: ComponentType<{ onRestart: () => void }>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Reports a render error and shows `Fallback`. Restarting remounts `children` over the same store. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  private readonly handleRestart = (): void => this.setState({ hasCrashed: false });

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed ? <Fallback onRestart={this.handleRestart} /> : children;
  }
}
