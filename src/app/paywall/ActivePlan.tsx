import checkIcon from "@iconify-icons/mdi/check-decagram";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectHasSubscription, selectPlanDescription } from "@/src/store/billing/selectors";
import { openSubscriptionSettings } from "@/src/store/billing/thunks";
import { selectCatName } from "@/src/store/selectors/common";

import { PaywallActions } from "./PaywallActions";

export function ActivePlan(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const catName = useAppSelector(selectCatName);
  const planDescription = useAppSelector(selectPlanDescription);
  const hasSubscription = useAppSelector(selectHasSubscription);

  return (
    <>
      <Notice
        icon={checkIcon}
        tone="tertiary"
        title={planDescription}
        message={`All of this is yours. ${catName} says thank you.`}
      />
      <PaywallActions>
        <Button label="Done" onPress={navigation.goBack} />
        {hasSubscription && (
          <Button
            label="Manage subscription"
            variant="tonal"
            onPress={() => dispatch(openSubscriptionSettings())}
          />
        )}
      </PaywallActions>
    </>
  );
}
