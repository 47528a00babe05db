import type { Entitlement } from "@/src/lib/records/entitlement";
import { callSettingsChanged } from "@/src/store/slices/callSettingsSlice";
import { fireNextCall, formatTime, getTimesOn, setTime } from "@/test/calls";
import { createTestStore, flushPromises, type TestApp } from "@/test/createTestStore";
import { createAnsweredCall, createCallState } from "@/test/storedCalls";
import { LIFETIME_ENTITLEMENT } from "@/test/storedState";

const ANSWERS = ["2027-01-07T10:28+01:00", "2027-01-08T10:32+01:00"];

function launchWithAnswers(entitlement?: Entitlement, answerTimes = ANSWERS, adaptive = true) {
  const calls = answerTimes.map(createAnsweredCall);
  const state = createCallState({ adaptive }, calls, entitlement && { entitlement });
  return createTestStore({ state });
}

function getFirstCallTime({ services }: TestApp) {
  return formatTime(services.push.getScheduled()[0]!.time);
}

describe("adaptive timing", () => {
  it("moves no call for a free user", async () => {
    expect(getFirstCallTime(await launchWithAnswers())).toBe("09:58");
  });

  it("moves a call with Plus, and stores the reason", async () => {
    const { store } = await launchWithAnswers(LIFETIME_ENTITLEMENT);

    expect(store.getState().calls.items[2]).toMatchObject({
      scheduledAt: Date.parse("2027-01-11T10:30+01:00"),
      usualAnswerMinute: 630,
    });
  });

  it("ignores answers older than 14 days", async () => {
    const app = await launchWithAnswers(LIFETIME_ENTITLEMENT, ["2026-12-27T10:30+01:00"]);

    expect(getFirstCallTime(app)).toBe("09:58");
  });

  it("does not pull the next call toward the one that was just answered", async () => {
    const settings = { adaptive: true, perDay: 12 };
    const state = createCallState(settings, [], { entitlement: LIFETIME_ENTITLEMENT });
    const app = await createTestStore({ state });

    await app.services.push.tap(await fireNextCall(app));

    expect(getFirstCallTime(app)).toBe("10:13");
  });

  it("follows an answer from the next day on", async () => {
    const app = await launchWithAnswers(LIFETIME_ENTITLEMENT, []);
    const id = await fireNextCall(app);
    await setTime(app, "2027-01-11T10:25");
    await app.services.push.tap(id);

    await setTime(app, "2027-01-12T00:00");

    expect(getFirstCallTime(app)).toBe("10:25");
  });

  it("moves calls back when Plus expires, and keeps the setting", async () => {
    const expiresAt = Date.parse("2027-01-11T09:00+01:00");
    const app = await launchWithAnswers({ plus: true, kind: "yearly", expiresAt });

    await setTime(app, expiresAt);

    expect(getFirstCallTime(app)).toBe("09:58");
    expect(app.store.getState().callSettings.adaptive).toBe(true);
  });

  it("moves calls again after a purchase", async () => {
    const app = await launchWithAnswers();

    app.services.billing.grantPurchase("lifetime");
    await flushPromises();

    expect(getFirstCallTime(app)).toBe("10:30");
  });

  it("stays within 30 minutes of the base time however late the answers become", async () => {
    const answerTimes = ["2027-01-06T10:45", "2027-01-07T10:55", "2027-01-08T11:05"];
    const app = await launchWithAnswers(LIFETIME_ENTITLEMENT, answerTimes);

    expect(getTimesOn(app.services.push.getScheduled(), "2027-01-22")[0]).toBe("10:37");
  });

  it("does not repeat a slot that has already called", async () => {
    const app = await launchWithAnswers(LIFETIME_ENTITLEMENT, ANSWERS, false);
    await fireNextCall(app);

    app.store.dispatch(callSettingsChanged({ adaptive: true }));
    await flushPromises();

    expect(getFirstCallTime(app)).toBe("12:28");
  });

  it("keeps a call whose slot moves into the past", async () => {
    const app = await launchWithAnswers(LIFETIME_ENTITLEMENT, ["2027-01-08T09:40+01:00"], false);
    await setTime(app, "2027-01-11T09:50");

    app.store.dispatch(callSettingsChanged({ adaptive: true }));
    await flushPromises();

    expect(getFirstCallTime(app)).toBe("09:58");
  });
});
