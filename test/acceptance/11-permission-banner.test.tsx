import { act, screen } from "@testing-library/react-native";

import { flushPromises } from "@/test/createTestStore";
import { openPermissionStep } from "@/test/onboardingSteps";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

async function onboardWithDeniedPermission() {
  const { services } = await renderApp({ state: {} });
  services.push.setPermission("undetermined");
  services.push.setPermissionAnswer("denied");
  await openPermissionStep("Miso");
  await pressControl("Let Miso call");
  return services;
}

it("acceptance check 11: Home shows the enable banner when permission is denied", async () => {
  await onboardWithDeniedPermission();

  expect(screen.getByText("Miso can't call you")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("removes the banner on return from the system settings with permission granted", async () => {
  const { lifecycle, push } = await onboardWithDeniedPermission();

  await act(async () => {
    lifecycle.setForeground(false);
    push.setPermission("granted");
    lifecycle.setForeground(true);
    await flushPromises();
  });

  expect(screen.queryByText("Miso can't call you")).not.toBeOnTheScreen();
});
