import { Component, type PropsWithChildren } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StandaloneScreen } from './StandaloneScreen';

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StandaloneScreen>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is safe."
        >
          <Button
            label="Try again"
            icon="refresh-cw"
            tone="primary"
            size="large"
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </StandaloneScreen>
    );
  }
}
