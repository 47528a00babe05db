import type { LinkService } from "@/src/services/linkService";

export function createFakeLinks(): LinkService {
  return {};
}
