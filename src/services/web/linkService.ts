import { START_LINK_BASE } from "@/src/constants/links";
import type { LinkService } from "@/src/services/linkService";

/** On desktop, the page's address takes a start link's query: `/?session=wind-down`. */
export function createLinkService(): LinkService {
  return {
    onLink(listener) {
      const { pathname, search } = window.location;
      if (new URLSearchParams(search).has("session")) {
        // Removing the query keeps a reload from starting the session again.
        window.history.replaceState(null, "", pathname);
        listener(`${START_LINK_BASE}${search}`);
      }
    },
  };
}
