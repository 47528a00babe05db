import type { LinkService } from "@/src/services/linkService";

export function createLinkService(): LinkService {
  return {};
}
