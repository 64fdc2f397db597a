// The data part of Settings: storage used, export, restore or import, and "Delete all data".
import type { ReactNode } from 'react';

export function DataSection(): ReactNode {
  return null;
}
