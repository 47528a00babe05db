// Routes a click on a call to the running window. See src/services/web/browserNotifications.ts.

const REPLY_TIMEOUT_MS = 2000;

/** Resolves to `client` if it handles `click`. A window that does not run the app never replies. */
function sendClick(client, click) {
  return new Promise((resolve, reject) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve(client);
    client.postMessage(click, [channel.port2]);
    setTimeout(reject, REPLY_TIMEOUT_MS);
  });
}

async function routeClick(click) {
  const clients = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const replies = clients.map((client) => sendClick(client, click));
  const runningClient = await Promise.any(replies).catch(() => null);

  if (!runningClient) await self.clients.openWindow(`/?${new URLSearchParams(click)}`);
  else if (click.response === "answered") await runningClient.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(
    routeClick({ call: event.notification.tag, response: event.action || "answered" }),
  );
});
