import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { widgetsDirectory } from "expo-widgets";

/** Copies a bundled image to the App Group, where iOS widgets can read it. Returns its file URL. */
export async function shareImage(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  // The content hash in the name replaces the copy when an app update changes the image.
  const sharedFile = new File(widgetsDirectory, `${asset.hash}.${asset.type}`);
  if (!sharedFile.exists) {
    new File(asset.localUri ?? asset.uri).copySync(sharedFile);
  }
  return sharedFile.uri;
}
