import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNetworkService } from "@/src/services/native/networkService";

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

function emitConnection(type: "wifi" | "none") {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type, isConnected: type !== "none" });
}

it("reports the connection without a reachability request", async () => {
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("Unexpected request"));

  expect(await createNetworkService().isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it("calls the listener once when the connection returns", async () => {
  const network = createNetworkService();
  const listener = jest.fn();
  network.onReconnect(listener);
  await network.isOnline();

  emitConnection("none");
  emitConnection("wifi");
  emitConnection("wifi");

  expect(listener).toHaveBeenCalledTimes(1);
});
