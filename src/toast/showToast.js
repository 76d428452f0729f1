import { createSnapshotStore } from '@/utils/snapshotStore';

export const toastStore = createSnapshotStore({ toast: null });

/**
 * Replaces the visible toast.
 *
 * @param {string} message
 * @param {'success' | 'info' | 'warning' | 'danger'} [variant]
 */
export function showToast(message, variant = 'success') {
  toastStore.setSnapshot({ toast: { message, variant } });
}

export function hideToast() {
  toastStore.setSnapshot({ toast: null });
}
