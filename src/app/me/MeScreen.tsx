import helpIcon from "@iconify-icons/mdi/help-circle-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Room } from "@/src/components/artwork/Room";
import { Columns } from "@/src/components/Columns";
import { ListRow } from "@/src/components/ListRow";
import { PlusCard } from "@/src/components/plus/PlusCard";
import { Screen } from "@/src/components/Screen";
import { Text } from "@/src/components/Text";
import { useIsLargeWindow } from "@/src/hooks/useIsLargeWindow";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";
import { useRoomProps } from "@/src/hooks/useRoomProps";
import { useServices } from "@/src/hooks/useServices";
import { CARD_PADDING, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

import { CatProfile } from "./CatProfile";
import { CatSettingsCard } from "./CatSettingsCard";
import { SharingCard } from "./SharingCard";

export default function MeScreen(): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const hasSpaceForRoom = useIsLargeWindow();
  const roomProps = useRoomProps();
  const { appVersion } = useServices().device;

  return (
    <Screen hasColumns>
      <Columns
        first={
          <>
            <CatProfile />
            {hasSpaceForRoom && (
              <Room {...roomProps} style={[styles.room, { aspectRatio: isWide ? 1 : 1.6 }]} />
            )}
            {!isWide && <CatSettingsCard />}
          </>
        }
        second={
          <>
            {isWide && <CatSettingsCard />}
            <SharingCard />
            <PlusCard>
              <ListRow
                icon={helpIcon}
                title="Help & privacy"
                onPress={() => navigation.navigate("Help")}
              />
            </PlusCard>
            <View style={styles.footer}>
              <Text variant="small" color="onSurfaceVariant" isCentered>
                Purrtide is not a medical device. If a breathing exercise makes you feel unwell,
                stop.
              </Text>
              <Text variant="caption" color="onSurfaceVariant" isCentered>
                Version {appVersion}
              </Text>
            </View>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { width: "100%", borderRadius: RADIUS.sheet, overflow: "hidden" },
  footer: { alignSelf: "center", maxWidth: 360, gap: SMALL_GAP, paddingHorizontal: CARD_PADDING },
});
