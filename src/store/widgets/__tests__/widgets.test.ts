import { createFakePush } from "@/dev/fakePush";
import { DAY_MS, MINUTE_MS } from "@/src/constants/time";
import { dataErased } from "@/src/store/actions";
import { updateCat } from "@/src/store/cat/thunks";
import { createTestStore, flushPromises, type TestServices } from "@/test/createTestStore";
import { createFakeClock } from "@/test/fakes/fakeClock";
import { createFakeLifecycle } from "@/test/fakes/fakeLifecycle";
import { createCat, TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

const PLUS_FOR_ONE_DAY = createOnboardedState({
  cat: createCat({ breed: "calico", cushion: "plum" }),
  entitlement: { plus: true, kind: "yearly", expiresAt: TEST_START_TIME + DAY_MS },
});

async function getContent({ widgets }: TestServices) {
  await flushPromises();
  return widgets.updates.at(-1);
}

describe("the widgets' content", () => {
  it("is the default cat without a call before onboarding", async () => {
    const { services } = await createTestStore({ state: {} });

    expect(await getContent(services)).toEqual({
      catName: "Your cat",
      breed: "ginger",
      cushion: "sage",
      timeline: [{ startsAt: TEST_START_TIME, caption: "Here whenever you like" }],
    });
  });

  it("announces the day's first call", async () => {
    const { services } = await createTestStore();

    expect((await getContent(services))?.timeline[0].caption).toBe("Next call at 09:58");
  });

  it("changes its caption when the first call is due", async () => {
    const { services } = await createTestStore();

    expect((await getContent(services))?.timeline[1]).toEqual({
      startsAt: Date.parse("2027-01-11T09:58:00+01:00"),
      caption: "Next call at 12:28",
    });
  });

  it("announces the next call after a launch in the background", async () => {
    const { storage, push, clock } = (await createTestStore()).services;
    const lifecycle = createFakeLifecycle(false);

    const { services } = await createTestStore({ services: { storage, push, clock, lifecycle } });

    expect((await getContent(services))?.timeline[0].caption).toBe("Next call at 09:58");
  });

  it("announces no call when notifications are denied", async () => {
    const clock = createFakeClock();
    const push = createFakePush(clock);
    push.setPermission("denied");

    const { services } = await createTestStore({ services: { clock, push } });

    expect((await getContent(services))?.timeline).toMatchObject([
      { caption: "Here whenever you like" },
    ]);
  });

  it("follows a rename", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(updateCat({ name: "Tofu" }));

    expect((await getContent(services))?.catName).toBe("Tofu");
  });

  it("has the chosen cat with Plus", async () => {
    const { services } = await createTestStore({ state: PLUS_FOR_ONE_DAY });

    expect(await getContent(services)).toMatchObject({ breed: "calico", cushion: "plum" });
  });

  it("returns to the default cat when Plus expires", async () => {
    const { services } = await createTestStore({ state: PLUS_FOR_ONE_DAY });

    services.clock.advance(2 * DAY_MS);

    expect(await getContent(services)).toMatchObject({ breed: "ginger", cushion: "sage" });
  });

  it("loses the cat's name when all data is erased", async () => {
    const { store, services } = await createTestStore();

    store.dispatch(dataErased());

    expect((await getContent(services))?.catName).toBe("Your cat");
  });

  it("is not published again for a minute in which nothing changed", async () => {
    const { services } = await createTestStore();
    const update = jest.spyOn(services.widgets, "update");

    services.clock.advance(MINUTE_MS);
    await flushPromises();

    expect(update).not.toHaveBeenCalled();
  });

  it("is published on the next foreground after a failure", async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.widgets, "update").mockRejectedValueOnce(new Error("Disk full"));
    store.dispatch(updateCat({ name: "Tofu" }));
    await flushPromises();

    services.lifecycle.setForeground(true);

    expect((await getContent(services))?.catName).toBe("Tofu");
  });
});
