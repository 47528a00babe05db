import Constants from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";

import type { CachedTrack, TrackStore } from "@/src/services/common/audio/trackCache";

const PARTIAL_FILE_NAME = "partial";

/** Tracks in the cache directory, which the system can empty whenever the app is not running. */
export function createTrackFileStore(): TrackStore {
  // Another version of the app can have other sounds, so it renders its own tracks.
  const rootDirectory = new Directory(Paths.cache, "tracks");
  const directory = new Directory(rootDirectory, Constants.expoConfig?.version ?? "current");

  function prepareDirectory(): void {
    if (directory.exists) return;
    if (rootDirectory.exists) rootDirectory.delete();
    directory.create({ intermediates: true });
  }

  return {
    listTracks(): CachedTrack[] {
      prepareDirectory();
      return directory
        .list()
        .filter((entry) => entry.name !== PARTIAL_FILE_NAME)
        .map(({ name, uri, size }) => ({ name, uri, byteCount: size ?? 0 }));
    },

    // The file gets its name last, so that a full disk or a kill leaves no truncated track.
    writeTrack(name, chunks) {
      const file = new File(directory, PARTIAL_FILE_NAME);
      file.create({ overwrite: true });
      try {
        for (const chunk of chunks) file.write(chunk, { append: true });
      } catch (error) {
        file.delete();
        throw error;
      }
      file.rename(name);
      return file.uri;
    },

    deleteTrack: (track) => new File(track.uri).delete(),
  };
}
