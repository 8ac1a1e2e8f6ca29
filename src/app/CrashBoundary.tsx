import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../platform/CrashReporter';
import StartupErrorScreen from '../screens/launch/StartupErrorScreen';

type Props = { crashReporter: CrashReporter; children: ReactNode };

/** Reports a render error and offers a retry, which remounts the app from its stored state. */
export default class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StartupErrorScreen cause="crash" onRetry={() => this.setState({ hasCrashed: false })} />
    );
  }
}
