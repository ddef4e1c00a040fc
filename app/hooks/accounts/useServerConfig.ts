import { useQuery } from '@tanstack/react-query';
import type { ConfigReply } from '@waterspot/core/config';

import { http } from '@/api/http';

/** Undefined until the server has answered once on this device. */
export function useServerConfig(): ConfigReply | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: async ({ signal }) => (await http.get<ConfigReply>('/config', { signal })).data,
  }).data;
}
