import webIcon from "@iconify-icons/mdi/web";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";

import { PaywallActions } from "./PaywallActions";

export function NoStoreNotice(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Notice
        icon={webIcon}
        title="Plus isn't available in the browser"
        message="It is sold in the phone, tablet and Mac apps, and buying it there doesn't unlock it here. Calls, three breaths and Wind down are always free."
      />
      <PaywallActions>
        <Button label="Done" onPress={navigation.goBack} />
      </PaywallActions>
    </>
  );
}
