import { Component, type PropsWithChildren, type ReactNode } from 'react';

/** A render error in a screen that the user has not opened must not replace the app. React logs it. */
export class SampleBoundary extends Component<PropsWithChildren> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return !this.state.hasError && this.props.children;
  }
}
