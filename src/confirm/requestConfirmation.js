import { createSnapshotStore } from '@/utils/snapshotStore';

// The last request stays in the store, so that the dialog keeps its text while it fades out.
export const confirmationStore = createSnapshotStore({ isPending: false, request: null });

/**
 * The dialog is modal and would block Stop: end a run before calling this.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {string} [options.message]
 * @param {string} options.confirmLabel
 * @param {string} [options.cancelLabel]
 * @param {boolean} [options.isDestructive]
 * @returns {Promise<boolean>} false when cancelled, dismissed or replaced by a newer request.
 */
export function requestConfirmation(options) {
  cancelConfirmation();

  return new Promise((resolve) => confirmationStore.setSnapshot({ isPending: true, request: { ...options, resolve } }));
}

export function acceptConfirmation() {
  settleConfirmation(true);
}

export function cancelConfirmation() {
  settleConfirmation(false);
}

function settleConfirmation(isConfirmed) {
  const { isPending, request } = confirmationStore.getSnapshot();

  if (isPending) {
    confirmationStore.setSnapshot({ isPending: false, request });
    request.resolve(isConfirmed);
  }
}
