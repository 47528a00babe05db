import { type ReactNode, useState } from "react";

import type { FakeStoreMode } from "@/dev/fakeBilling";
import { useAppSelector } from "@/src/hooks/store";

import { ControlGroup, type ControlsProps } from "./ControlGroup";

export function BillingControls({ services: { billing } }: ControlsProps): ReactNode {
  const entitlementKind = useAppSelector((state) => state.entitlement.kind);
  const [{ mode, isTrialEligible }, setStatus] = useState(billing.getStatus);

  function setMode(newMode: FakeStoreMode): void {
    billing.setMode(newMode);
    setStatus(billing.getStatus());
  }

  function setTrialEligible(newIsTrialEligible: boolean): void {
    billing.setTrialEligible(newIsTrialEligible);
    setStatus(billing.getStatus());
  }

  return (
    <>
      <ControlGroup
        title="Plus"
        description={`Entitlement: ${entitlementKind}`}
        actions={{
          "Grant yearly": () => billing.grantPurchase("yearly"),
          "Grant lifetime": () => billing.grantPurchase("lifetime"),
          "Expire Plus": billing.expire,
          "Add purchase to restore": () => billing.addPurchase("lifetime"),
          "Approve pending purchase": billing.approvePendingPurchase,
        }}
      />
      <ControlGroup
        title="Store"
        description={`Mode: ${mode}. Trial: ${isTrialEligible ? "eligible" : "not eligible"}.`}
        actions={{
          "Store online": () => setMode("online"),
          "Store slow": () => setMode("slow"),
          "Store unresponsive": () => setMode("unresponsive"),
          "Store offline": () => setMode("offline"),
          "Purchases cancelled": () => setMode("cancelled"),
          "Purchases pending": () => setMode("pending"),
          "Trial eligible": () => setTrialEligible(true),
          "Trial not eligible": () => setTrialEligible(false),
        }}
      />
    </>
  );
}
