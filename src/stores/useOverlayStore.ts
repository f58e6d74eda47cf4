import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface ToastRequest {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export interface DialogChoice<Value extends string = string> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string = string> {
  title: string;
  message?: string;
  /** The first choice is the main one. */
  choices?: DialogChoice<Value>[];
  /** Defaults to "Cancel", or to "OK" for a dialog without choices. */
  dismissLabel?: string;
}

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuRequest {
  title: string;
  items: MenuItem[];
}

export interface TaskProgress {
  title: string;
  completedFraction: number;
  detail?: string;
  /** Absent for a task that cannot be cancelled. */
  onCancel?(): void;
}

interface OverlayState {
  toast: ToastRequest | null;
  dialog: (DialogRequest & { resolve(value: string | null): void }) | null;
  menu: MenuRequest | null;
  taskProgress: TaskProgress | null;
  /** The open sheets and dialogs, with the topmost one last. */
  modalIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  dialog: null,
  menu: null,
  taskProgress: null,
  modalIds: [],
}));

export function showToast(toast: ToastRequest): void {
  useOverlayStore.setState({ toast });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Withdraws an undo that a later change has made unsafe. An error stays visible. */
export function hideUndoToast(): void {
  if (useOverlayStore.getState().toast?.action) hideToast();
}

/** Resolves with the chosen value, or with null when the dialog is dismissed. */
export function showDialog<Value extends string>(
  request: DialogRequest<Value>,
): Promise<Value | null> {
  closeDialog(null);
  return new Promise(resolve => {
    useOverlayStore.setState({
      dialog: { ...request, resolve: value => resolve(value as Value | null) },
    });
  });
}

export function closeDialog(value: string | null): void {
  useOverlayStore.getState().dialog?.resolve(value);
  useOverlayStore.setState({ dialog: null });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...request
}: Omit<DialogRequest, 'choices'> & {
  confirmLabel: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const choices = [{ label: confirmLabel, value: 'confirm', isDestructive }];
  return (await showDialog({ ...request, choices })) !== null;
}

export function showMenu(menu: MenuRequest): void {
  useOverlayStore.setState({ menu });
}

export function closeMenu(): void {
  useOverlayStore.setState({ menu: null });
}
