import bellOffIcon from "@iconify-icons/mdi/bell-off-outline";
import { type ReactNode, useState } from "react";

import { Dialog } from "@/src/components/Dialog";
import { Notice } from "@/src/components/Notice";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { openCallSettings, requestCallPermission } from "@/src/store/calls/permission";
import { reconcileSchedule } from "@/src/store/calls/reconcileSchedule";
import { selectIsPermissionMissing } from "@/src/store/calls/selectors";
import { selectCatName } from "@/src/store/selectors/common";

const BROWSER_INSTRUCTIONS =
  "Select the icon at the start of the address bar, open this site's settings and allow notifications. In an installed app, they are under the window's menu.";

/** Says that notifications are not allowed, with the action that allows them. */
export function PermissionBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const isBrowser = useServices().device.platform === "web";
  const catName = useAppSelector(selectCatName);
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const permission = useAppSelector((state) => state.delivery.permission);
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);
  if (!isPermissionMissing) return null;

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (permission === "unsupported") return undefined;
    if (permission === "undetermined") {
      return { label: "Allow calls", onPress: () => void dispatch(requestCallPermission()) };
    }
    if (isBrowser) return { label: "Show me how", onPress: () => setAreInstructionsOpen(true) };
    return { label: "Open settings", onPress: () => void dispatch(openCallSettings("permission")) };
  }

  function closeInstructions(): void {
    setAreInstructionsOpen(false);
    void dispatch(reconcileSchedule());
  }

  return (
    <>
      <Notice
        icon={bellOffIcon}
        tone="tertiary"
        title={`${catName} can't call you`}
        message={
          permission === "unsupported"
            ? "This browser can't show notifications."
            : "Notifications are off."
        }
        action={getAction()}
      />
      {areInstructionsOpen && (
        <Dialog
          title="Allow notifications"
          message={BROWSER_INSTRUCTIONS}
          confirm={{ label: "Done", onPress: closeInstructions }}
          dismissLabel={null}
          onDismiss={closeInstructions}
        />
      )}
    </>
  );
}
