import type { SessionPlan } from "@/src/lib/breathing/sessionPlan";
import { createTaskQueue } from "@/src/lib/createTaskQueue";

/** Holds the longest Wind down (43 MB) and several three-breath tracks (1.5 to 5.5 MB each). */
const MAX_CACHE_BYTES = 56_000_000;

export interface CachedTrack {
  name: string;
  uri: string;
  byteCount: number;
}

/** Files on a phone, and blobs in a browser. */
export interface TrackStore {
  /** Returns the tracks that were written completely. */
  listTracks(): CachedTrack[];
  /** Stores the concatenation of `chunks` and returns its URI. */
  writeTrack(name: string, chunks: Uint8Array<ArrayBuffer>[]): string;
  deleteTrack(track: CachedTrack): void;
}

function getTrackName(plan: SessionPlan): string {
  const { inhale, hold, exhale, hold2 } = plan.durations;
  const purr = plan.purrAfterBreath ? "purr" : "plain";
  const parts = [inhale, hold, exhale, hold2, plan.breathCount, purr, plan.purrFadeOutSeconds];
  return `${parts.join("-")}.wav`;
}

/** Returns a function that resolves to the URI of a plan's track, rendering it if necessary. */
export function createTrackCache(
  store: TrackStore,
  renderTrack: (plan: SessionPlan) => Promise<Uint8Array<ArrayBuffer>[]>,
): (plan: SessionPlan) => Promise<string> {
  const enqueue = createTaskQueue();

  /** Deletes the largest tracks first: they are rarely reused, and the small ones must be instant. */
  function freeBytes(requiredByteCount: number): void {
    const tracks = store.listTracks().sort((left, right) => right.byteCount - left.byteCount);
    let byteCount = tracks.reduce((sum, track) => sum + track.byteCount, requiredByteCount);
    for (const track of tracks) {
      if (byteCount <= MAX_CACHE_BYTES) return;
      store.deleteTrack(track);
      byteCount -= track.byteCount;
    }
  }

  function findTrackUri(plan: SessionPlan): string | undefined {
    return store.listTracks().find((track) => track.name === getTrackName(plan))?.uri;
  }

  async function addTrack(plan: SessionPlan): Promise<string> {
    const chunks = await renderTrack(plan);
    freeBytes(chunks.reduce((sum, chunk) => sum + chunk.byteLength, 0));
    return store.writeTrack(getTrackName(plan), chunks);
  }

  // A cached track does not wait for the queue, and a queued one may be cached by its turn.
  return async (plan) =>
    findTrackUri(plan) ?? enqueue(async () => findTrackUri(plan) ?? addTrack(plan));
}
