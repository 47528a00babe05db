import openInNewIcon from "@iconify-icons/mdi/open-in-new";
import restoreIcon from "@iconify-icons/mdi/restore";
import creditCardIcon from "@iconify-icons/mdi/credit-card-outline";
import starIcon from "@iconify-icons/mdi/star-four-points-outline";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ListCard } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { ListRow } from "@/src/components/ListRow";
import { Spinner } from "@/src/components/Spinner";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { BILLING_MESSAGES } from "@/src/lib/billing/messages";
import { selectHasSubscription, selectPlanDescription } from "@/src/store/billing/selectors";
import { openSubscriptionSettings, restorePurchase } from "@/src/store/billing/thunks";
import { toastShown } from "@/src/store/slices/toastSlice";

/** Me's card with the plan, the subscription link and Restore. `children` are further rows. */
export function PlusCard({ children }: { children?: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { hasStore } = useServices().billing;
  const planDescription = useAppSelector(selectPlanDescription);
  const hasSubscription = useAppSelector(selectHasSubscription);
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestore(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const result = await dispatch(restorePurchase());
    setIsRestoring(false);
    dispatch(toastShown(BILLING_MESSAGES[result]));
  }

  return (
    <ListCard>
      <ListRow
        icon={starIcon}
        title="Purrtide Plus"
        description={planDescription}
        onPress={() => navigation.navigate("Paywall")}
      />
      {hasSubscription && (
        <ListRow
          icon={creditCardIcon}
          title="Manage subscription"
          trailing={<Icon icon={openInNewIcon} size={20} color="onSurfaceVariant" />}
          onPress={() => dispatch(openSubscriptionSettings())}
        />
      )}
      {hasStore && (
        <ListRow
          icon={restoreIcon}
          title="Restore purchase"
          trailing={isRestoring && <Spinner />}
          onPress={handleRestore}
        />
      )}
      {children}
    </ListCard>
  );
}
