import { formatCount } from "@/src/lib/formatters";

export type PlanKind = "yearly" | "lifetime";

export interface Offer {
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  /** `null` if the plan has no free trial or the user is not eligible for it. */
  trial: { count: number; unit: "day" | "week" | "month" | "year" } | null;
}

export type Offers = Record<PlanKind, Offer>;

export interface OfferTexts {
  title: string;
  summary: string;
  buttonLabel: string;
  /** What the user pays and when, which both stores require beside the purchase button. */
  terms: string;
}

export function getOfferTexts(kind: PlanKind, { displayPrice, trial }: Offer): OfferTexts {
  if (kind === "lifetime") {
    return {
      title: "Lifetime",
      summary: "Pay once",
      buttonLabel: "Buy lifetime",
      terms: `One payment of ${displayPrice}. Nothing renews.`,
    };
  }

  const renewal = `${displayPrice} a year. Renews unless you cancel at least 24 hours before.`;
  if (!trial) {
    return { title: "Yearly", summary: "Renews yearly", buttonLabel: "Subscribe", terms: renewal };
  }

  const trialText = `${formatCount(trial.count, trial.unit)} free`;
  return {
    title: "Yearly",
    summary: `${trialText}, renews yearly`,
    buttonLabel: "Start free trial",
    terms: `${trialText}, then ${renewal}`,
  };
}
