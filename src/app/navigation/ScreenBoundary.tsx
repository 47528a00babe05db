import { Component, type ReactNode, Suspense } from "react";

import { Button } from "@/src/components/Button";
import { CatMessage } from "@/src/components/CatMessage";
import { Screen } from "@/src/components/Screen";

interface ScreenBoundaryProps {
  children: ReactNode;
}

/** Shows the background while a screen loads, and a way forward if it throws. */
export class ScreenBoundary extends Component<ScreenBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return <Suspense>{this.props.children}</Suspense>;
    return (
      <Screen>
        <CatMessage
          title="This screen didn't open"
          message="Your cat and your history are safe. If it happens again, restart Purrtide."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </CatMessage>
      </Screen>
    );
  }
}
