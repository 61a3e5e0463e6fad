import { Component, type ReactNode } from 'react';

interface CrashBoundaryProps {
  fallback(retry: () => void): ReactNode;
  children: ReactNode;
}

/** Only a class can catch what its children throw. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    const { fallback, children } = this.props;
    return this.state.hasCrashed ? fallback(() => this.setState({ hasCrashed: false })) : children;
  }
}
