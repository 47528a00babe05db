import { createFocusService } from "../focusService";

let mockFocusModule: object;

jest.mock("expo", () => ({ requireNativeModule: () => mockFocusModule }));

function createService(focusModule: object) {
  mockFocusModule = focusModule;
  return createFocusService();
}

describe("the native focus service", () => {
  it("asks Android about the call's channel", async () => {
    const service = createService({ isChannelSuppressed: async (id: string) => id === "meow" });

    expect(await service.isDoNotDisturbOn("meow")).toBe(true);
  });

  it("converts the iOS log to intervals", async () => {
    const service = createService({
      getFocusLog: async () => [
        { kind: "transition", state: "active", at: 100 },
        { kind: "sample", state: "active", at: 300 },
      ],
    });

    expect(await service.getFocusIntervals()).toEqual([{ start: 100, end: 300 }]);
  });

  it.each([
    ["is absent on the platform", undefined],
    ["rejects", () => Promise.reject(new Error("Native failure"))],
  ])("reports no evidence when the native function %s", async (_description, nativeFunction) => {
    const service = createService({
      isChannelSuppressed: nativeFunction,
      getFocusLog: nativeFunction,
    });

    expect(await service.isDoNotDisturbOn("meow")).toBe(false);
    expect(await service.getFocusIntervals()).toEqual([]);
  });
});
