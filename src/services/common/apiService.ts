import type { ApiService } from "@/src/services/apiService";

export function createApiService(_url: string | undefined): ApiService {
  return {};
}
