import { Component } from 'react';

import { Button, EmptyState, Screen } from 'components/ui';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen footer={<Button label="Try again" onPress={() => this.setState({ hasError: false })} />}>
        <EmptyState
          icon="tools"
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on this phone."
        />
      </Screen>
    );
  }
}
