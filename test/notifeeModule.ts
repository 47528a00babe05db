/** Replaces Notifee's native module, so that its JavaScript validation still runs. Import it first. */
import { NativeModules } from "react-native";

function createMethod(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

export function createSettings({ authorizationStatus = 1, alarm = 1, sound = 1 } = {}) {
  return { authorizationStatus, android: { alarm }, ios: { sound } };
}

function createMethods() {
  return {
    cancelAllNotificationsWithIds: createMethod(),
    cancelTriggerNotification: createMethod(),
    createChannels: createMethod(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getChannel: createMethod(null),
    getInitialNotification: createMethod(null),
    getNotificationSettings: createMethod(createSettings()),
    getTriggerNotifications: createMethod([]),
    isBatteryOptimizationEnabled: createMethod(false),
    openAlarmPermissionSettings: createMethod(),
    openNotificationSettings: createMethod(),
    requestPermission: createMethod(createSettings()),
    setNotificationCategories: createMethod(),
  };
}

export const notifeeModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  ...createMethods(),
};

NativeModules.NotifeeApiModule = notifeeModule;

beforeEach(() => void Object.assign(notifeeModule, createMethods()));
