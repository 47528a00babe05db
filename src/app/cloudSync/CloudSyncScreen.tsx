import linkVariantIcon from "@iconify-icons/mdi/link-variant";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { Columns } from "@/src/components/Columns";
import { ListRow } from "@/src/components/ListRow";
import { Screen } from "@/src/components/Screen";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { selectCatName } from "@/src/store/selectors/common";
import { selectMembership } from "@/src/store/sync/selectors";

import { DeviceList } from "./DeviceList";
import { LeaveButtons } from "./LeaveButtons";
import { LinkCodeCard } from "./LinkCodeCard";
import { SyncNotices } from "./SyncNotices";
import { SyncScopeCard } from "./SyncScopeCard";
import { SyncSwitchCard } from "./SyncSwitchCard";
import { SyncUnavailable } from "./SyncUnavailable";

export default function CloudSyncScreen(): ReactNode {
  const navigation = useNavigation();
  const { api } = useServices();
  const catName = useAppSelector(selectCatName);
  const membership = useAppSelector(selectMembership);

  if (!api.isConfigured) return <SyncUnavailable onBack={navigation.goBack} />;

  const enterCodeCard = (
    <ListCard>
      <ListRow
        icon={linkVariantIcon}
        title="Enter a code"
        description="Bring your cat from another device"
        onPress={() => navigation.navigate("LinkDevice")}
      />
    </ListCard>
  );

  // The keys discard the previous group's code and devices after the device joins another one.
  return (
    <Screen title="Cloud sync" onBack={navigation.goBack} hasColumns>
      <Text color="onSurfaceVariant">
        Copies {catName} and your breathing history. Calls stay on each device. No account needed.
      </Text>
      <Columns
        first={
          <>
            <SyncSwitchCard />
            <SyncNotices />
            {membership?.isOn ? <LinkCodeCard key={membership.deviceId} /> : enterCodeCard}
          </>
        }
        second={
          <>
            {membership?.isOn ? <DeviceList key={membership.deviceId} /> : <SyncScopeCard />}
            {membership?.isOn && enterCodeCard}
            {membership && <LeaveButtons />}
          </>
        }
      />
    </Screen>
  );
}
