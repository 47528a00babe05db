import { AppState } from "react-native";

import { createLinkService } from "../linkService";

const LINK = "purrtide://start?session=wind-down";

let mockStoredUrl: string | null;
let mockUrlListener: () => void;

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockStoredUrl,
  clearInitialURL: () => (mockStoredUrl = null),
  addEventListener: (_type: string, listener: () => void) => (mockUrlListener = listener),
}));

function subscribe({ launchUrl = null as string | null, appState = "active" }) {
  mockStoredUrl = launchUrl;
  Object.assign(AppState, { currentState: appState });
  const listener = jest.fn();
  createLinkService().onLink(listener);
  return listener;
}

function activateApp() {
  Object.assign(AppState, { currentState: "active" });
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
}

function receiveUrl(url: string) {
  mockStoredUrl = url;
  mockUrlListener();
}

describe("the native link service", () => {
  it("delivers the link that launched the app", () => {
    expect(subscribe({ launchUrl: LINK }).mock.calls).toEqual([[LINK]]);
  });

  it("delivers the same link again when it is opened again", () => {
    const listener = subscribe({ launchUrl: LINK });

    receiveUrl(LINK);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("does not repeat a link on the next foreground", () => {
    const listener = subscribe({ launchUrl: LINK });

    activateApp();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("does not deliver a link while the app is inactive", () => {
    const listener = subscribe({ appState: "inactive" });

    receiveUrl(LINK);

    expect(listener).not.toHaveBeenCalled();
  });

  it("delivers an App Intent's pending link when the app becomes active", () => {
    const listener = subscribe({ launchUrl: LINK, appState: "background" });

    activateApp();

    expect(listener.mock.calls).toEqual([[LINK]]);
  });
});
