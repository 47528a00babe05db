import { screen } from "@testing-library/react-native";

import { openPermissionStep } from "@/test/onboardingSteps";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

it("acceptance check 1: after onboarding, Home shows the cat's name and 4 calls for today", async () => {
  const { services } = await renderApp({ state: {} });
  services.push.setPermission("undetermined");

  await openPermissionStep("Biscuit");
  await pressControl("Let Biscuit call");

  expect(screen.getByText("Biscuit saved you the sunny spot.")).toBeOnTheScreen();
  expect(screen.getByText("4 today")).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d\d:\d\d$/)).toHaveLength(4);
});
