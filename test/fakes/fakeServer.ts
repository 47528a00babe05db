import { randomUUID } from "node:crypto";

import { ApiError, type ApiSchemas, type LiveEvent } from "@/src/services/apiService";

import { createFakeGroup, type FakeGroup } from "./fakeGroup";

const CODE_CHARACTERS = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

interface Device {
  id: string;
  kind: ApiSchemas["LinkedDevice"]["kind"];
  group: FakeGroup;
  revocation?: "deviceUnlinked" | "cloudCopyDeleted";
}

interface Socket {
  device: Device;
  send(event: LiveEvent): void;
  close(): void;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The protocol of docs/server.md in memory. A device's token is `token-` and its id. */
export function createFakeServer() {
  const devices: Device[] = [];
  const sockets = new Set<Socket>();
  const linkCodes = new Map<string, { group: FakeGroup; isUsed: boolean }>();

  function authenticate(token: string) {
    const device = devices.find(({ id }) => token === `token-${id}`);
    if (!device) throw new ApiError("unauthorized");
    if (device.revocation) throw new ApiError(device.revocation);
    return device;
  }

  function getMembers(group: FakeGroup) {
    return devices.filter((device) => device.group === group && !device.revocation);
  }

  function notifyOthers(sender: Device, event: LiveEvent) {
    for (const socket of [...sockets]) {
      if (socket.device.revocation) socket.close();
      else if (socket.device.group === sender.group && socket.device !== sender) socket.send(event);
    }
  }

  function addDevice(kind: Device["kind"], group: FakeGroup) {
    const device = { id: randomUUID(), kind, group };
    devices.push(device);
    notifyOthers(device, "devicesChanged");
    return { deviceId: device.id, token: `token-${device.id}` };
  }

  function revokeDevices(sender: Device, targets: Device[], revocation: Device["revocation"]) {
    for (const device of targets) device.revocation = revocation;
    if (getMembers(sender.group).length === 0) sender.group.deleteRecords();
    notifyOthers(sender, "devicesChanged");
  }

  const endpoints = {
    registerDevice: ({ kind }: ApiSchemas["RegistrationRequest"]) =>
      addDevice(kind, createFakeGroup()),
    listDevices(token: string) {
      const sender = authenticate(token);
      return {
        devices: getMembers(sender.group).map(({ id, kind }) => ({
          id,
          kind,
          linkedAt: Date.parse("2027-01-04T12:00:00Z"),
          lastSyncedAt: null,
          current: id === sender.id,
        })),
      };
    },
    unlinkDevice(token: string, deviceId: string) {
      const sender = authenticate(token);
      const targets = getMembers(sender.group).filter(({ id }) => id === deviceId);
      revokeDevices(sender, targets, "deviceUnlinked");
    },
    createLinkCode(token: string) {
      const code = `K7QM4TX${CODE_CHARACTERS[linkCodes.size]}`;
      linkCodes.set(code, { group: authenticate(token).group, isUsed: false });
      return { code, expiresInSeconds: 600 };
    },
    redeemLinkCode({ code, kind }: ApiSchemas["RedemptionRequest"]) {
      const linkCode = linkCodes.get(code);
      if (!linkCode) throw new ApiError("linkCodeWrong");
      if (linkCode.isUsed) throw new ApiError("linkCodeUsed");
      linkCode.isUsed = true;
      return { ...addDevice(kind, linkCode.group), cat: linkCode.group.getRecords().cat };
    },
    pushRecords(token: string, body: ApiSchemas["PushRequest"]) {
      const sender = authenticate(token);
      const { hasChanged, ...result } = sender.group.pushRecords(sender.id, body);
      if (hasChanged) notifyOthers(sender, "recordsChanged");
      return result;
    },
    pullRecords(token: string, cursor: string | null) {
      const sender = authenticate(token);
      return sender.group.pullRecords(sender.id, cursor);
    },
    deleteCloudCopy(token: string) {
      const sender = authenticate(token);
      revokeDevices(sender, getMembers(sender.group), "cloudCopyDeleted");
    },
    reportStatistics(_body: ApiSchemas["StatisticsReport"]) {},
  };

  function openSocket(token: string, send: Socket["send"], signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      const socket: Socket = {
        device: authenticate(token),
        send,
        close() {
          sockets.delete(socket);
          resolve();
        },
      };
      sockets.add(socket);
      signal.addEventListener("abort", socket.close);
      send("ready");
    });
  }

  return { endpoints, openSocket, sockets, devices };
}
