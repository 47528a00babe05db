import closeIcon from "@iconify-icons/mdi/close";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { IconButton } from "@/src/components/IconButton";
import { RoomScreen } from "@/src/components/plus/RoomScreen";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { statisticsEventOccurred } from "@/src/store/actions";
import { selectAppearance, selectIsPlus } from "@/src/store/selectors/effectiveSettings";

import { ActivePlan } from "./ActivePlan";
import { BenefitList } from "./BenefitList";
import { NoStoreNotice } from "./NoStoreNotice";
import { PurchaseForm } from "./PurchaseForm";

const MIN_SHEET_HEIGHT = 580;

export default function PaywallScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { hasStore } = useServices().billing;
  const appearance = useAppSelector(selectAppearance);
  const isPlus = useAppSelector(selectIsPlus);
  const [wasPlusOnOpen] = useState(isPlus);

  useEffect(() => {
    if (!wasPlusOnOpen) dispatch(statisticsEventOccurred("paywallOpened"));
  }, [dispatch, wasPlusOnOpen]);

  return (
    <RoomScreen
      appearance={{ ...appearance, room: "library" }}
      isNight
      eyes={isPlus ? "happy" : "closed"}
      minSheetHeight={MIN_SHEET_HEIGHT}
      header={
        <IconButton
          label="Close"
          icon={closeIcon}
          color="inverseOnSurface"
          background="backdrop"
          onPress={navigation.goBack}
        />
      }
    >
      <Text role="heading" aria-live="polite" variant="title">
        {isPlus && !wasPlusOnOpen ? "Welcome to Plus" : "Purrtide Plus"}
      </Text>
      <BenefitList />
      {isPlus && <ActivePlan />}
      {!isPlus && (hasStore ? <PurchaseForm /> : <NoStoreNotice />)}
    </RoomScreen>
  );
}
