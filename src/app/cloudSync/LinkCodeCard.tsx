import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { createLinkCode, type LinkCode } from "@/src/store/sync/manageGroup";
import { GAP, SMALL_GAP } from "@/src/ui/styles/layout";

import { ErrorNotice } from "./ErrorNotice";
import { LinkCodeCountdown } from "./LinkCodeCountdown";
import { SyncIllustration } from "./SyncIllustration";
import { useSyncAction } from "./useSyncAction";

export function LinkCodeCard(): ReactNode {
  const dispatch = useAppDispatch();
  const devices = useAppSelector((state) => state.syncStatus.devices);
  const { runAction, isBusy, errorMessage } = useSyncAction();
  const [linkCode, setLinkCode] = useState<LinkCode | null>(null);

  // A device that the group did not have when the code was issued has used the code.
  if (linkCode && devices?.some(({ id }) => !linkCode.deviceIds.includes(id))) setLinkCode(null);

  function requestCode(): void {
    void runAction(async () => setLinkCode(await dispatch(createLinkCode())));
  }

  return (
    <>
      <Card background="secondaryContainer" style={[styles.card, !linkCode && styles.invitation]}>
        {linkCode ? (
          <LinkCodeCountdown
            key={linkCode.code}
            {...linkCode}
            isRenewing={isBusy}
            onRenew={requestCode}
          />
        ) : (
          <>
            <SyncIllustration />
            <Text variant="small" color="onSecondaryContainer" isCentered>
              Get a code here, then enter it in Purrtide on your other device.
            </Text>
            <Button label="Link another device" isBusy={isBusy} onPress={requestCode} />
          </>
        )}
      </Card>
      <ErrorNotice message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP, paddingVertical: 20 },
  invitation: { gap: GAP },
});
