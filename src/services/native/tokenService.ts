import type { TokenService } from "@/src/services/tokenService";

export function createTokenService(): TokenService {
  return {};
}
