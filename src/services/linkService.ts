export interface LinkService {
  /**
   * Calls `listener` once for each purrtide:// link, including the one that launched the app, and
   * only while the app is in the foreground.
   */
  onLink(listener: (url: string) => void): void;
}
