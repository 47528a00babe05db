import { getOfferTexts } from "@/src/lib/billing/offers";

it("states the store's trial length and the price that follows it", () => {
  const texts = getOfferTexts("yearly", {
    displayPrice: "21,99 €",
    trial: { count: 1, unit: "month" },
  });

  expect(texts).toEqual({
    title: "Yearly",
    summary: "1 month free, renews yearly",
    buttonLabel: "Start free trial",
    terms: "1 month free, then 21,99 € a year. Renews unless you cancel at least 24 hours before.",
  });
});

it("mentions no trial to a user who is not eligible", () => {
  expect(getOfferTexts("yearly", { displayPrice: "$19.99", trial: null })).toEqual({
    title: "Yearly",
    summary: "Renews yearly",
    buttonLabel: "Subscribe",
    terms: "$19.99 a year. Renews unless you cancel at least 24 hours before.",
  });
});
