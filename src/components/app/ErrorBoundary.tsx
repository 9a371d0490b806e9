import { Component, type ReactNode } from "react";

import { FatalError } from "./FatalError";

/** Must be a descendant of the store's provider, so that a retry keeps the unsaved edits. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalError
        title="Something went wrong"
        message="Kithmap couldn't show that screen. Your networks are still here."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
