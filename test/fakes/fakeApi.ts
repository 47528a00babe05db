import type { ApiService } from "@/src/services/apiService";

export function createFakeApi(): ApiService {
  return {};
}
