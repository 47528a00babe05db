import { Asset } from "expo-asset";
import { setAudioModeAsync } from "expo-audio";

import { createAudioBackend } from "@/src/services/native/audioBackend";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(async () => {}) }));

/** What `Asset.fromModule` returns for an image in an Android release build. */
function createDrawableAsset(resourceName: string) {
  const asset = new Asset({ name: "ginger", type: "jpg", uri: resourceName });
  return Object.assign(asset, { localUri: resourceName, downloaded: true });
}

/** Like `downloadAsync`, it does nothing for an asset that is marked as downloaded. */
async function copyResourceToCache(this: Asset) {
  if (!this.downloaded) this.localUri = `file:///cache/${this.uri}.jpg`;
  return this;
}

describe("createAudioBackend", () => {
  it("sets the mode that a locked phone and its controls need", async () => {
    await createAudioBackend();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
  });

  it("gives the artwork of an Android release build as a file URL", async () => {
    jest.spyOn(Asset, "fromModule").mockReturnValue(createDrawableAsset("lockscreen_ginger"));
    jest.spyOn(Asset.prototype, "downloadAsync").mockImplementation(copyResourceToCache);
    const backend = await createAudioBackend();

    expect(await backend.getArtworkUri("ginger")).toBe("file:///cache/lockscreen_ginger.jpg");
  });
});
