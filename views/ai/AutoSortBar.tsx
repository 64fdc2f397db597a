// Auto-sort above the Queue's list.
import type { ReactNode } from 'react';

export function AutoSortBar(): ReactNode {
  return null;
}
