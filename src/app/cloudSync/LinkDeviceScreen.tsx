import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { CatMessage } from "@/src/components/CatMessage";
import { Dialog } from "@/src/components/Dialog";
import { Screen } from "@/src/components/Screen";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { toastShown } from "@/src/store/slices/toastSlice";
import {
  acceptInvitation,
  declineInvitation,
  type Invitation,
  redeemLinkCode,
} from "@/src/store/sync/joinGroup";

import { LinkCodeForm } from "./LinkCodeForm";
import { SyncUnavailable } from "./SyncUnavailable";
import { useSyncAction } from "./useSyncAction";

export default function LinkDeviceScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { api } = useServices();
  const cat = useAppSelector((state) => state.cat);
  const { runAction, isBusy, errorMessage, clearError } = useSyncAction();
  const [unconfirmed, setUnconfirmed] = useState<Invitation | null>(null);
  const [hasJoined, setHasJoined] = useState(false);
  const isComplete = hasJoined && cat !== null;

  useEffect(() => {
    if (!isComplete) return;
    dispatch(toastShown("This device is linked"));
    navigation.goBack();
  }, [isComplete, dispatch, navigation]);

  async function joinGroup(invitation: Invitation): Promise<void> {
    setUnconfirmed(null);
    await dispatch(acceptInvitation(invitation));
    setHasJoined(true);
  }

  function cancelJoin(invitation: Invitation): void {
    setUnconfirmed(null);
    void dispatch(declineInvitation(invitation));
  }

  async function submitCode(code: string): Promise<void> {
    const invitation = await dispatch(redeemLinkCode(code));
    // The user can go back while the request is in flight.
    if (!navigation.isFocused()) cancelJoin(invitation);
    else if (cat) setUnconfirmed(invitation);
    else await joinGroup(invitation);
  }

  if (!api.isConfigured) return <SyncUnavailable onBack={navigation.goBack} />;
  if (hasJoined && !cat) {
    return (
      <Screen onBack={navigation.goBack}>
        <CatMessage
          title="Linked. Your cat is on the way"
          message="Open Purrtide on your other device and keep it online for a moment."
        />
      </Screen>
    );
  }

  return (
    <>
      <LinkCodeForm
        isBusy={isBusy}
        errorMessage={errorMessage}
        onEdit={clearError}
        onSubmit={(code) => runAction(() => submitCode(code))}
        onBack={navigation.goBack}
      />
      {unconfirmed && cat && (
        <Dialog
          title={`Bring ${unconfirmed.cat?.name ?? "your other cat"} here?`}
          message={`The cat from your other device takes the place of ${cat.name} on this one. Your breathing history from both devices is kept and shared.`}
          confirm={{
            label: "Link devices",
            onPress: () => runAction(() => joinGroup(unconfirmed)),
          }}
          onDismiss={() => cancelJoin(unconfirmed)}
        />
      )}
    </>
  );
}
