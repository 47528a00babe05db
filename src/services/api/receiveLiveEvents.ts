import { SECOND_MS } from "@/src/constants/time";
import type { ApiSchemas, LiveEvent } from "@/src/services/apiService";

/** The server sends a message at least every 25 seconds. A dead connection sends no close frame. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;

export function receiveLiveEvents(
  baseUrl: string,
  token: string,
  listener: (event: LiveEvent) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const socket = new WebSocket(`${baseUrl.replace(/^http/, "ws")}/v1/live`);
    let idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);

    function closeSocket(): void {
      clearTimeout(idleTimer);
      signal.removeEventListener("abort", closeSocket);
      socket.onopen = socket.onmessage = socket.onclose = socket.onerror = null;
      socket.close();
      resolve();
    }

    socket.onopen = () => {
      const message: ApiSchemas["LiveClientMessage"] = { type: "authenticate", token };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);
      let message: ApiSchemas["LiveServerMessage"];
      try {
        message = JSON.parse(data);
      } catch {
        return closeSocket();
      }
      if (message.type !== "heartbeat") listener(message.type);
    };
    socket.onclose = socket.onerror = closeSocket;
    signal.addEventListener("abort", closeSocket);
  });
}
