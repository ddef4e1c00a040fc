import { useQuery } from '@tanstack/react-query';
import type { ServerConfig } from '@waterspot/core/config';

import { http } from '@/api/http';

/** Undefined until the server has answered once on this device. */
export function useServerConfig(): ServerConfig | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: async ({ signal }) => (await http.get<ServerConfig>('/config', { signal })).data,
  }).data;
}
