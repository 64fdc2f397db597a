// The one question that waits for the user's yes or no.
import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmation = create<ConfirmationState>(() => ({ request: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().request?.resolve(isConfirmed);
  useConfirmation.setState({ request: null });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ request: { ...confirmation, resolve } }));
}
