import { Component, type PropsWithChildren } from 'react';
import RecoveryScreen from './RecoveryScreen';

type Props = PropsWithChildren<{ onCrash(error: unknown): void }>;

// React offers error boundaries only as classes.
export default class CrashBoundary extends Component<Props> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <RecoveryScreen onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
