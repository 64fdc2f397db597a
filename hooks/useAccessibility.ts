// The system's accessibility settings.
import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from './useRuntime';

/** Undefined until the system has answered. It is asked again at each mount. */
export function useIsScreenReaderEnabled(): boolean | undefined {
  const { services } = useRuntime();
  return useQuery({
    queryKey: ['screenReader'],
    queryFn: () => services.isScreenReaderEnabled(),
    staleTime: 0,
  }).data;
}

export function useIsMotionReduced(): boolean {
  const queryFn = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();
  return useQuery({ queryKey: ['reducedMotion'], queryFn, staleTime: 0 }).data ?? false;
}
