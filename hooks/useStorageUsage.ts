// The storage that the app uses. It is measured only while its screen is in view.
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { measureStorageUsage, type StorageUsage } from '../core/storage/storageUsage';
import { useRuntime } from './useRuntime';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { context } = useRuntime();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: ({ signal }) => measureStorageUsage(context, signal),
    enabled: useIsFocused(),
    // Thumbnails and cached copies appear without a "changed" event.
    staleTime: 0,
  });
}
