import { Component } from 'react';
import EmptyState from './EmptyState';
import ScrollBody from './ScrollBody';

/** Keeps a fault from leaving a blank page. `frame` puts the way out in its place. */
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: 'Try again', onPress: () => this.setState({ crashed: false }) };
    return this.props.frame(
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message="Your drafts and anything waiting to sync are safe on this device."
          action={retry}
        />
      </ScrollBody>
    );
  }
}

export default CrashBoundary;
