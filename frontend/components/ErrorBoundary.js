import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';
import { Gradient } from './Gradient';

/** Shows a recovery screen after a rendering error. The store lives outside React, so the timer is unaffected. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  handleRecovery = () => {
    this.props.onRecover();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Gradient role="main" style={styles.screen}>
        <EmptyState
          icon="construct-outline"
          title="That screen didn’t open"
          message="Your timer, reminders and saved data are not affected."
          action={{ label: 'Back to Today', onPress: this.handleRecovery }}
        />
      </Gradient>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
