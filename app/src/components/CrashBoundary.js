import { Component } from 'react';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Keeps a fault in one screen from taking the app down. */
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: 'Try again', onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message="Your drafts and anything waiting to sync are safe on this device."
          action={retry}
        />
      </Screen>
    );
  }
}

export default CrashBoundary;
