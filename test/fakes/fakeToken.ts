import type { TokenService } from "@/src/services/tokenService";

export function createFakeToken(): TokenService {
  return {};
}
