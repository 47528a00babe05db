import {
  acknowledgeUpload,
  advanceFullUpload,
  enqueueKeys,
  type Outbox,
  startFullUpload,
} from "@/src/lib/sync/outbox";

const OUTBOX: Outbox = { queue: ["cat"], fullUploadFrom: null, generation: 1 };

it("keeps a key that was enqueued again after the upload began", () => {
  expect(acknowledgeUpload(enqueueKeys(OUTBOX, ["cat"]), OUTBOX).queue).toEqual(["cat"]);
});

it("replaces a queue of more than 500 keys with a full upload", () => {
  expect(enqueueKeys(OUTBOX, Array(500).fill("cat"))).toEqual({
    queue: [],
    fullUploadFrom: 0,
    generation: 2,
  });
});

it("does not complete a full upload that started after the request", () => {
  expect(acknowledgeUpload(startFullUpload(OUTBOX), OUTBOX).fullUploadFrom).toBe(0);
});

it("does not advance a full upload that started after the request", () => {
  expect(advanceFullUpload(startFullUpload(OUTBOX), OUTBOX, 5000).fullUploadFrom).toBe(0);
});
