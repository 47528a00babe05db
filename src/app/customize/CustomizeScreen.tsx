import arrowLeftIcon from "@iconify-icons/mdi/arrow-left";
import snowflakeIcon from "@iconify-icons/mdi/snowflake";
import moonIcon from "@iconify-icons/mdi/weather-night";
import sunIcon from "@iconify-icons/mdi/white-balance-sunny";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { shallowEqual } from "react-redux";
import { StyleSheet } from "react-native";

import { getRoomTextColor } from "@/src/components/artwork/roomImages";
import { PlusBadge } from "@/src/components/Badge";
import { Button } from "@/src/components/Button";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { RoomScreen } from "@/src/components/plus/RoomScreen";
import { Text } from "@/src/components/Text";
import { DEFAULT_APPEARANCE } from "@/src/constants/appearance";
import { useAppSelector } from "@/src/hooks/store";
import { isNightTime } from "@/src/lib/greeting";
import { getWinterSeason } from "@/src/lib/season/winter";
import { selectCatName, selectNow } from "@/src/store/selectors/common";
import { selectIsPlus, selectIsWinter } from "@/src/store/selectors/effectiveSettings";

import { AppearancePickers } from "./AppearancePickers";
import { useAppearanceDraft } from "./useAppearanceDraft";

const PICKERS_HEIGHT = 430;
const FOOTER_HEIGHT = 64;

export default function CustomizeScreen(): ReactNode {
  const navigation = useNavigation();
  const catName = useAppSelector(selectCatName);
  const isPlus = useAppSelector(selectIsPlus);
  const isWinter = useAppSelector(selectIsWinter);
  const winterMonths = useAppSelector((state) => getWinterSeason(state.environment.timeZone).label);
  const isNightNow = useAppSelector((state) => isNightTime(selectNow(state)));
  const [isNight, setIsNight] = useState(isNightNow);
  const [appearance, changeAppearance] = useAppearanceDraft();
  const headerColor = getRoomTextColor(isNight);
  const isDefault = shallowEqual(appearance, DEFAULT_APPEARANCE);

  const header = (
    <>
      <IconButton
        label="Back"
        icon={arrowLeftIcon}
        fill={headerColor}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="heading"
        isCentered
        style={[styles.title, { color: headerColor }]}
      >
        Customize
      </Text>
      <IconButton
        label={isNight ? "Preview by day" : "Preview at night"}
        icon={isNight ? sunIcon : moonIcon}
        fill={headerColor}
        onPress={() => setIsNight(!isNight)}
      />
    </>
  );

  const paywallButton = isDefault ? (
    <Text variant="small" color="onSurfaceVariant" isCentered style={styles.hint}>
      Tap any of these to try it on {catName}.
    </Text>
  ) : (
    <Button label="Keep this look with Plus" onPress={() => navigation.navigate("Paywall")} />
  );

  return (
    <RoomScreen
      appearance={appearance}
      isNight={isNight}
      eyes="open"
      header={header}
      hasHeaderWall
      minSheetHeight={PICKERS_HEIGHT + (isPlus ? 0 : FOOTER_HEIGHT)}
      footer={!isPlus && paywallButton}
    >
      <AppearancePickers
        appearance={appearance}
        isNight={isNight}
        badge={!isPlus && <PlusBadge />}
        onChange={changeAppearance}
      />
      {appearance.room === "winter" && !isWinter && (
        <Notice
          icon={snowflakeIcon}
          message={`The winter room is open from ${winterMonths}. Until then, ${catName} waits at the seaside.`}
        />
      )}
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // As tall as the button that replaces it.
  hint: { paddingVertical: 18 },
});
