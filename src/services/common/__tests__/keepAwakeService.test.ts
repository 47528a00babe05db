import { activateKeepAwakeAsync } from "expo-keep-awake";

import { createKeepAwakeService } from "@/src/services/common/keepAwakeService";
import { flushPromises } from "@/test/createTestStore";

const mockActiveTags = new Set<string>();

// As in a browser, activation takes time and deactivating an inactive tag rejects.
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async (tag: string) => {
    await Promise.resolve();
    mockActiveTags.add(tag);
  }),
  async deactivateKeepAwake(tag: string) {
    if (!mockActiveTags.delete(tag)) throw new Error(`The tag ${tag} is not active`);
  },
}));

beforeEach(() => mockActiveTags.clear());

describe("createKeepAwakeService", () => {
  it("keeps the screen awake", async () => {
    createKeepAwakeService().setIsActive(true);
    await flushPromises();

    expect([...mockActiveTags]).toEqual(["session"]);
  });

  it("lets the screen sleep when deactivated during its activation", async () => {
    const service = createKeepAwakeService();

    service.setIsActive(true);
    service.setIsActive(false);
    await flushPromises();

    expect([...mockActiveTags]).toEqual([]);
  });

  it("activates after a refusal", async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error("The tab is hidden"));
    const service = createKeepAwakeService();

    service.setIsActive(true);
    service.setIsActive(true);
    await flushPromises();

    expect([...mockActiveTags]).toEqual(["session"]);
  });
});
