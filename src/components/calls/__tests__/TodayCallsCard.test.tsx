import { render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";
import { Provider } from "react-redux";

import { TodayCallsCard } from "@/src/components/calls/TodayCallsCard";
import { LIGHT_THEME } from "@/src/ui/styles/themes";
import { launchAt, setTime } from "@/test/calls";

async function renderCardAt(time: string) {
  const app = await launchAt("2027-01-11T08:00");
  await setTime(app, time);
  render(
    <Provider store={app.store}>
      <ThemeProvider theme={LIGHT_THEME}>
        <TodayCallsCard />
      </ThemeProvider>
    </Provider>,
  );
}

it.each([
  ["2027-01-11T11:30", "Next call at 12:28", "4 today"],
  ["2027-01-11T12:30", "Miso is calling", "4 today"],
  ["2027-01-11T19:00", "All done for today", "Next: tomorrow, 10:13"],
  ["2027-01-16T10:00", "No calls today", /^Next: Monday, /],
])("at %s says '%s'", async (time, expectedTitle, expectedDetail) => {
  await renderCardAt(time);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

it("lists the next day with calls on a day without them", async () => {
  await renderCardAt("2027-01-16T10:00");

  expect(screen.getAllByLabelText(/, Later$/)).toHaveLength(4);
});
