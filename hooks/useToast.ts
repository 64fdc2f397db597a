// The one message at the bottom of the screen.
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from '../utils/describeError';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showError(error: unknown): void {
  showToast(describeError(error));
}
