import { BOX_BREATHING, LONG_EXHALE } from "@/src/constants/patterns";
import {
  createThreeBreathPlan,
  createWindDownPlan,
  getTrackSeconds,
  type SessionPlan,
} from "@/src/lib/breathing/sessionPlan";
import { type CachedTrack, createTrackCache } from "@/src/services/common/audio/trackCache";

const THREE_BREATH_PLAN = createThreeBreathPlan(LONG_EXHALE, false);
const ONE_SECOND_CHUNK = new Uint8Array(44_100);

function createPlanOfMinutes(minutes: number) {
  return createWindDownPlan(LONG_EXHALE, { minutes, purrAfterBreath: false, purrFadesOut: false });
}

function createCache() {
  const tracks = new Set<CachedTrack>();
  const renderTrack = jest.fn(async (plan: SessionPlan) =>
    Array.from({ length: getTrackSeconds(plan) }, () => ONE_SECOND_CHUNK),
  );
  const getTrackUri = createTrackCache(
    {
      listTracks: () => [...tracks],
      writeTrack(name, chunks) {
        tracks.add({ name, uri: name, byteCount: chunks.length * ONE_SECOND_CHUNK.length });
        return name;
      },
      deleteTrack: (track) => tracks.delete(track),
    },
    renderTrack,
  );
  return { getTrackUri, renderTrack, getNames: () => [...tracks].map(({ name }) => name) };
}

describe("createTrackCache", () => {
  it("renders a plan once, also for concurrent requests", async () => {
    const { getTrackUri, renderTrack } = createCache();

    await Promise.all([getTrackUri(THREE_BREATH_PLAN), getTrackUri({ ...THREE_BREATH_PLAN })]);

    expect(renderTrack).toHaveBeenCalledTimes(1);
  });

  it("returns a cached track while another one is rendering", async () => {
    const { getTrackUri, renderTrack } = createCache();
    await getTrackUri(THREE_BREATH_PLAN);
    renderTrack.mockReturnValueOnce(new Promise(() => {}));

    void getTrackUri(createPlanOfMinutes(15));

    expect(await getTrackUri(THREE_BREATH_PLAN)).toBe("4-0-6-0-3-plain-0.wav");
  });

  it("keeps plans apart that differ in any field", async () => {
    const { getTrackUri, getNames } = createCache();

    await getTrackUri(THREE_BREATH_PLAN);
    await getTrackUri(createThreeBreathPlan(BOX_BREATHING, false));
    await getTrackUri({ ...THREE_BREATH_PLAN, breathCount: 4 });
    await getTrackUri({ ...THREE_BREATH_PLAN, purrAfterBreath: true });
    await getTrackUri({ ...THREE_BREATH_PLAN, purrFadeOutSeconds: 60 });

    expect(getNames()).toHaveLength(5);
  });

  it("deletes the largest track when the cache is full", async () => {
    const { getTrackUri, getNames } = createCache();
    await getTrackUri(THREE_BREATH_PLAN);
    await getTrackUri(createPlanOfMinutes(15));

    await getTrackUri(createPlanOfMinutes(14));

    expect(getNames()).toEqual(["4-0-6-0-3-plain-0.wav", "4-0-6-0-84-plain-0.wav"]);
  });

  it("renders again after a failure", async () => {
    const { getTrackUri, renderTrack } = createCache();
    renderTrack.mockRejectedValueOnce(new Error("The source is unavailable"));
    await expect(getTrackUri(THREE_BREATH_PLAN)).rejects.toThrow("The source is unavailable");

    expect(await getTrackUri(THREE_BREATH_PLAN)).toBe("4-0-6-0-3-plain-0.wav");
  });
});
