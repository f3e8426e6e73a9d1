import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { reportCrash, startCrashReports } from '../../services/crashReports';
import { CrashScreen } from '../screens/CrashScreen';

startCrashReports();

interface CrashState {
  crashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? <CrashScreen /> : this.props.children;
  }
}
