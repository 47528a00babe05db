import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

// A lazily loaded screen is transpiled on first use, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });
