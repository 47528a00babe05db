// Notifee reads its native module when it is imported, so this import comes first.
import { createSettings, notifeeModule } from "@/test/notifeeModule";

import notifee, { AlarmType, type Event, EventType } from "@notifee/react-native";
import { AppState, Platform } from "react-native";

import type { CallNotification } from "@/src/lib/calls/notifications";
import { createPushService } from "@/src/services/native/pushService";
import { flushPromises } from "@/test/createTestStore";

const mockDevice = { deviceType: "phone" };

jest.mock("expo-device", () => ({
  DeviceType: { DESKTOP: "desktop" },
  get deviceType() {
    return mockDevice.deviceType;
  },
}));

const CALL: CallNotification = {
  id: "call-1",
  time: Date.parse("2100-01-11T09:58Z"),
  title: "Miso",
  body: "Prrr.",
  sound: "sleepyPurr",
  isCall: true,
  fingerprint: "fingerprint-1",
};

/** Schedules a call, and returns what the native module received. */
async function scheduleCall(changes: Partial<CallNotification> = {}, push = createPushService()) {
  await push.schedule({ ...CALL, ...changes });
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.calls[0];
  notifeeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);
  return { notification, trigger, push };
}

function mockSettings(settings: Parameters<typeof createSettings>[0]) {
  notifeeModule.getNotificationSettings.mockResolvedValue(createSettings(settings));
}

beforeEach(() => {
  mockDevice.deviceType = "phone";
  AppState.currentState = "active";
});

it("passes the id, the text and the time of a call", async () => {
  const { notification, trigger } = await scheduleCall();

  expect(notification).toMatchObject({ id: "call-1", title: "Miso", body: "Prrr." });
  expect(trigger).toMatchObject({ timestamp: 4103344680000, repeatFrequency: -1 });
});

it("lists a pending call with its fingerprint", async () => {
  const { push } = await scheduleCall();

  expect(await push.getPending()).toEqual([{ id: "call-1", fingerprint: "fingerprint-1" }]);
});

it("reports a refused permission as a result", async () => {
  notifeeModule.requestPermission.mockResolvedValue(createSettings({ authorizationStatus: 0 }));

  expect(await createPushService().requestPermission()).toBe("denied");
});

describe("events", () => {
  const notification = { id: "call-1", data: { kind: "call" }, android: { channelId: "channel" } };

  function subscribe(listener = jest.fn(async () => {})) {
    const onBackgroundEvent = jest.spyOn(notifee, "onBackgroundEvent");
    createPushService().onResponse(listener);
    return { listener, emit: onBackgroundEvent.mock.lastCall![0] };
  }

  it.each([
    [EventType.PRESS, "default", { type: "answered", id: "call-1" }],
    [EventType.ACTION_PRESS, "answer", { type: "answered", id: "call-1" }],
    [EventType.ACTION_PRESS, "snooze", { type: "snoozed", id: "call-1" }],
    [EventType.DELIVERED, "", { type: "delivered", id: "call-1", channelId: "channel" }],
  ])("maps event type %i with action '%s'", async (type, id, expectedEvent) => {
    const { listener, emit } = subscribe();

    await emit({ type, detail: { notification, pressAction: { id } } });

    expect(listener.mock.calls).toEqual([[expectedEvent]]);
  });

  it.each<[string, Event]>([
    ["a dismissal", { type: EventType.DISMISSED, detail: { notification } }],
    [
      "a tap on the final notification",
      { type: EventType.PRESS, detail: { notification: { id: "final", data: { kind: "final" } } } },
    ],
  ])("ignores %s", async (_name, event) => {
    const { listener, emit } = subscribe();

    await emit(event);

    expect(listener).not.toHaveBeenCalled();
  });

  it("reports the tap that launched the app", async () => {
    notifeeModule.getInitialNotification.mockResolvedValue({ notification });

    const { listener } = subscribe();
    await flushPromises();

    expect(listener.mock.calls).toEqual([[{ type: "answered", id: "call-1" }]]);
  });

  it("keeps the background handler open until the listener has finished", async () => {
    const steps: string[] = [];
    const { emit } = subscribe(
      jest.fn(() => flushPromises().then(() => void steps.push("stored"))),
    );

    await emit({ type: EventType.PRESS, detail: { notification } });
    steps.push("returned");

    expect(steps).toEqual(["stored", "returned"]);
  });
});

if (Platform.OS === "ios") {
  it.each([
    ["sleepyPurr", "sleepy_purr.wav"],
    ["shortMeow", "short_meow.wav"],
    ["silent", undefined],
  ] as const)("plays %s as %s", async (sound, expectedFile) => {
    expect((await scheduleCall({ sound })).notification.ios.sound).toBe(expectedFile);
  });

  it("plays the system sound on a Mac", async () => {
    mockDevice.deviceType = "desktop";

    expect((await scheduleCall()).notification.ios.sound).toBe("default");
  });

  it("does not break through a Focus", async () => {
    expect((await scheduleCall()).notification.ios.interruptionLevel).toBe("active");
  });

  it("uses a category whose Snooze leaves the app closed", async () => {
    const { notification } = await scheduleCall();

    expect(notification.ios.categoryId).toBe("call");
    expect(notifeeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: "call",
        actions: [
          { id: "answer", title: "Three breaths", foreground: true },
          { id: "snooze", title: "Snooze 10 min" },
        ],
      },
    ]);
  });

  it("reports a permission that was never requested as undetermined", async () => {
    mockSettings({ authorizationStatus: -1 });

    expect(await createPushService().getPermission()).toBe("undetermined");
  });

  it("reports that the system has turned sounds off", async () => {
    mockSettings({ sound: 0 });

    expect(await createPushService().getIssues("meow")).toEqual(["soundOff"]);
  });
}

if (Platform.OS === "android") {
  it("creates a channel for each sound and a silent one", async () => {
    await scheduleCall();

    const channels: { id: string; sound?: string }[] =
      notifeeModule.createChannels.mock.calls[0][0];
    expect(channels.map(({ id, sound }) => [id, sound])).toEqual([
      ["calls-sleepyPurr-v1", "sleepy_purr"],
      ["calls-softPurr-v1", "soft_purr"],
      ["calls-meow-v1", "meow"],
      ["calls-shortMeow-v1", "short_meow"],
      ["calls-silent-v1", undefined],
    ]);
  });

  it("posts a call on the channel of its sound, for one hour", async () => {
    const { notification } = await scheduleCall({ sound: "meow" });

    expect(notification.android).toMatchObject({
      channelId: "calls-meow-v1",
      smallIcon: "notification_icon",
      timeoutAfter: 3_600_000,
    });
  });

  it("opens the app for a tap and an answer, and not for Snooze", async () => {
    const { pressAction, actions } = (await scheduleCall()).notification.android;

    expect(pressAction).toEqual({ id: "default", launchActivity: "default" });
    expect(actions).toEqual([
      { title: "Three breaths", pressAction: { id: "answer", launchActivity: "default" } },
      { title: "Snooze 10 min", pressAction: { id: "snooze" } },
    ]);
  });

  it("gives the final notification no actions and no timeout", async () => {
    const { android } = (await scheduleCall({ isCall: false })).notification;

    expect([android.actions, android.timeoutAfter]).toEqual([undefined, undefined]);
  });

  it.each([
    [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])("with alarm permission %i, uses alarm type %i", async (alarm, expectedType) => {
    mockSettings({ alarm });

    expect((await scheduleCall()).trigger.alarmManager).toEqual({ type: expectedType });
  });

  it("distrusts a pending call once the alarm permission has changed", async () => {
    const { push } = await scheduleCall();

    mockSettings({ alarm: 0 });

    expect(await push.getPending()).toEqual([{ id: "call-1", fingerprint: null }]);
  });

  it.each([
    ["active", null],
    ["background", "fingerprint-1"],
  ] as const)("when %s, lists an earlier process's call as %s", async (appState, fingerprint) => {
    await scheduleCall();
    AppState.currentState = appState;

    expect(await createPushService().getPending()).toEqual([{ id: "call-1", fingerprint }]);
  });

  it("leaves a displayed call when it unschedules its id", async () => {
    const triggerOnly = 2;

    await createPushService().unschedule("call-1");

    expect(notifeeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [["call-1"], triggerOnly, null],
    ]);
  });

  it("reports a blocked channel, inexact alarms and battery optimisation", async () => {
    notifeeModule.getChannel.mockResolvedValue({ blocked: true, importance: 0 });
    notifeeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);
    mockSettings({ alarm: 0 });

    const issues = await createPushService().getIssues("meow");

    expect(issues).toEqual(["channelBlocked", "inexactAlarms", "batteryRestricted"]);
  });

  it("opens the settings of the channel that is muted", async () => {
    await createPushService().openSettings("soundOff", "meow");

    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledWith("calls-meow-v1");
  });
}
