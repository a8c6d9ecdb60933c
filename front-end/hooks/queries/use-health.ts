import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useServices } from '@/hooks/use-services';
import { getHealthAccess, type HealthAccess } from '@/lib/health/health-access';
import type { HealthSnapshot } from '@/types/health';
import type { DateRange, DateString } from '@/types/journal';

import { useSettings } from './use-settings';

/** The query cache, which is in memory, is the only storage of health values. */
const HEALTH_QUERY_KEY = 'health';

/** Also drops the cached values when health is turned off, here or on another device. */
export function useHealthAccess(): HealthAccess {
  const queryClient = useQueryClient();
  const access = getHealthAccess(useSettings());
  useEffect(() => {
    if (access !== 'connected') queryClient.removeQueries({ queryKey: [HEALTH_QUERY_KEY] });
  }, [queryClient, access]);
  return access;
}

/** Values and permissions change outside the app, so each focus and foreground reads again. */
function useHealthQuery<Result>(dates: DateString[], readValues: () => Promise<Result>) {
  const isFocused = useIsFocused();
  const { data, refetch } = useQuery({
    queryKey: [HEALTH_QUERY_KEY, ...dates],
    queryFn: readValues,
    staleTime: 0,
    subscribed: isFocused,
  });
  useForegroundEffect(() => {
    if (isFocused) void refetch();
  });
  return data;
}

/** Requires `connected` access. Returns undefined while loading. */
export function useHealthSnapshot(date: DateString): HealthSnapshot | undefined {
  const { healthReader } = useServices();
  return useHealthQuery([date], () => healthReader.read(date));
}

/** Requires `connected` access. Returns undefined while loading. */
export function useHealthSnapshots(range: DateRange): HealthSnapshot[] | undefined {
  const { healthReader } = useServices();
  return useHealthQuery([range.startDate, range.endDate], () => healthReader.readRange(range));
}
