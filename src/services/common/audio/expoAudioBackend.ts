import { Asset } from "expo-asset";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { renderSessionTrack } from "@/src/lib/audio/renderSessionTrack";
import type { SessionPlan } from "@/src/lib/breathing/sessionPlan";

import { ARTWORK_ASSETS } from "./artworkAssets";
import type { AudioBackend } from "./audioBackend";
import { STATUS_INTERVAL_MS } from "./playback";
import { SESSION_SOURCE_ASSETS, SOUND_ASSETS } from "./soundAssets";
import { createTrackCache, type TrackStore } from "./trackCache";

const PLAYER_OPTIONS = { updateInterval: STATUS_INTERVAL_MS };

interface PlatformOptions {
  resumesAfterInterruption: boolean;
  trackStore: TrackStore;
  readBytes(uri: string): Promise<Uint8Array>;
}

/**
 * On a phone this is a file URI. In an Android release build, `Asset.fromModule` marks an image as
 * downloaded and gives its resource name, which is no URL. A new `Asset` copies it to a file.
 */
async function getAssetUri(moduleId: number): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Sets the audio mode, which takes no audio focus: only `Player.play` does. */
export async function createExpoAudioBackend(options: PlatformOptions): Promise<AudioBackend> {
  // An omitted field is reset. Lock-screen controls and phone-call detection need `doNotMix`.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });

  async function readAsset(moduleId: number): Promise<Uint8Array> {
    return options.readBytes(await getAssetUri(moduleId));
  }

  async function renderTrack(plan: SessionPlan): Promise<Uint8Array<ArrayBuffer>[]> {
    const [darkWave, brightWave, purr] = await Promise.all([
      readAsset(SESSION_SOURCE_ASSETS.darkWave),
      readAsset(SESSION_SOURCE_ASSETS.brightWave),
      readAsset(SESSION_SOURCE_ASSETS.purr),
    ]);
    return renderSessionTrack(plan, { darkWave, brightWave, purr });
  }

  return {
    resumesAfterInterruption: options.resumesAfterInterruption,
    getTrackUri: createTrackCache(options.trackStore, renderTrack),
    getArtworkUri: (breed) => getAssetUri(ARTWORK_ASSETS[breed]).catch(() => undefined),
    createTrackPlayer: (uri) => createAudioPlayer({ uri }, PLAYER_OPTIONS),
    createSoundPlayer: (sound) => createAudioPlayer(SOUND_ASSETS[sound], PLAYER_OPTIONS),
  };
}
