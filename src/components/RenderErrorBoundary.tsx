import { Component, type ReactNode } from 'react';

interface Props {
  /** `reset` mounts `children` again. */
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
