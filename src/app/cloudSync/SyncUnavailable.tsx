import type { ReactNode } from "react";

import { Button } from "@/src/components/Button";
import { CatMessage } from "@/src/components/CatMessage";
import { Screen } from "@/src/components/Screen";

/** Replaces a sync screen in a build without a server address. */
export function SyncUnavailable({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen title="Cloud sync" onBack={onBack}>
      <CatMessage
        title="Not available in this version"
        message="This copy of Purrtide has no sync server, so everything stays on this device. To move your cat, use a backup under Help & privacy."
      >
        <Button label="Go back" variant="tonal" onPress={onBack} />
      </CatMessage>
    </Screen>
  );
}
