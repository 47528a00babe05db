import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { Dialog } from "@/src/components/Dialog";

interface DiscardGuard {
  /** The question that is shown when the user leaves with unsaved changes. */
  discardDialog: ReactNode;
  /** Leaves the screen without the question, after a save or a deletion. */
  closeScreen: () => void;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, ({ data }) => setBlockedAction(data.action));

  // The guard lifts with the next render, so leaving waits for it.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    closeScreen: () => setIsClosing(true),
    discardDialog: blockedAction && (
      <Dialog
        title="Discard your changes?"
        message="This pattern has changes that aren't saved."
        confirm={{
          label: "Discard",
          variant: "destructive",
          onPress: () => discardChanges(blockedAction),
        }}
        dismissLabel="Keep editing"
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
