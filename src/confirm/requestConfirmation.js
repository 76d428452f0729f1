import { createValueStore } from '@/utils/createValueStore';

// The last request stays in the store, so that the dialog keeps its text while it fades out.
export const confirmationStore = createValueStore(null);

/**
 * The dialog is modal and would block Stop: end a run before calling this.
 *
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}} options
 * @returns {Promise<boolean>} false when cancelled, dismissed or replaced by a newer request.
 */
export function requestConfirmation(options) {
  cancelConfirmation();

  return new Promise((resolve) => confirmationStore.setValue({ ...options, isPending: true, resolve }));
}

export function acceptConfirmation() {
  settleConfirmation(true);
}

export function cancelConfirmation() {
  settleConfirmation(false);
}

function settleConfirmation(isConfirmed) {
  const request = confirmationStore.getValue();

  if (request?.isPending) {
    confirmationStore.setValue({ ...request, isPending: false });
    request.resolve(isConfirmed);
  }
}
