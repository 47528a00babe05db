import type { LinkService } from "@/src/services/linkService";

/** `launchUrl` is the link that started the app. */
export function createFakeLinks(launchUrl?: string) {
  let listener: (url: string) => void = () => {};

  const service: LinkService = {
    onLink(newListener) {
      listener = newListener;
      if (launchUrl !== undefined) listener(launchUrl);
    },
  };

  return { ...service, openLink: (url: string) => listener(url) };
}
