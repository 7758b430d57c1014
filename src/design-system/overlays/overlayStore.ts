import { useSyncExternalStore } from 'react';

import type { StatusTone } from '../components/Banner';
import type { IconComponent } from '../icons';

export interface ConfirmationOptions {
  title: string;
  message: string;
  /** Names the action: "Delete product", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconComponent;
}

export interface ToastMessage {
  id: number;
  message: string;
  tone: StatusTone;
}

interface OverlayState {
  /** Mounted hosts, in mount order. The last one is in the topmost native window. */
  hostIds: string[];
  toast?: ToastMessage;
  confirmation?: ConfirmationOptions & { onResult: (isConfirmed: boolean) => void };
}

let state: OverlayState = { hostIds: [] };
let nextToastId = 0;
const listeners = new Set<() => void>();

function updateState(changes: Partial<OverlayState>): void {
  state = { ...state, ...changes };
  listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOverlayState(): OverlayState {
  return useSyncExternalStore(addListener, () => state);
}

/** Makes `hostId` the topmost host. Returns the function that unregisters it. */
export function registerHost(hostId: string): () => void {
  updateState({ hostIds: [...state.hostIds, hostId] });
  return () => updateState({ hostIds: state.hostIds.filter(id => id !== hostId) });
}

/** Shows `message` briefly, replacing the current toast. Callable from outside React. */
export function showToast(message: string, tone: StatusTone = 'success'): void {
  updateState({ toast: { id: nextToastId++, message, tone } });
}

export function hideToast(): void {
  updateState({ toast: undefined });
}

/** Opens the confirm dialog. Resolves to false on cancel, hardware back or a press outside. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise(resolve => {
    function onResult(isConfirmed: boolean): void {
      updateState({ confirmation: undefined });
      resolve(isConfirmed);
    }
    updateState({ confirmation: { ...options, onResult } });
  });
}

export function cancelConfirmation(): void {
  state.confirmation?.onResult(false);
}
