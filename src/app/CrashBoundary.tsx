import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps {
  /** Saves pending edits. It must not reject. */
  onCrash(error: unknown): Promise<void>;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
  isSaving: boolean;
}

/** Replaces `children` with the crash screen after a render error, and remounts them on request. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state = { hasCrashed: false, isSaving: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true, isSaving: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error).then(() => this.setState({ isSaving: false }));
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen
        isSaving={this.state.isSaving}
        onReset={() => this.setState({ hasCrashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
