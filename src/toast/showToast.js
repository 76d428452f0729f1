import { createValueStore } from '@/utils/createValueStore';

export const toastStore = createValueStore(null);

/**
 * Replaces the visible toast.
 *
 * @param {string} message
 * @param {'success' | 'info' | 'warning' | 'danger'} [variant]
 */
export function showToast(message, variant = 'success') {
  toastStore.setValue({ message, variant });
}

export function hideToast() {
  toastStore.setValue(null);
}
