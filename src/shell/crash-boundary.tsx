import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { TroubleScreen } from './trouble-screen';

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroubleScreen
        title="Something went wrong"
        message="Nothing that you saved was lost."
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
