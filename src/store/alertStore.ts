import { createStore, type StoreApi } from 'zustand';
import type { PermissionStatus } from '../platform/permissions';
import { ignoreError } from '../utils/ignoreError';
import type { StoreContext } from './storeContext';

interface AlertState {
  isPermissionDenied: boolean;
  /** The conversation that the user is looking at, which gets no notification. */
  visibleConversationId: string | null;
  /** The conversation of a tapped notification, until the navigator opens it. */
  requestedConversationId: string | null;
  setVisibleConversationId: (conversationId: string | null) => void;
  checkPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createAlertStore({ platform }: StoreContext): StoreApi<AlertState> {
  const { permissions, notificationCenter } = platform;

  return createStore<AlertState>((set) => {
    function recordPermission(status: PermissionStatus): PermissionStatus {
      set({ isPermissionDenied: status !== 'granted' });
      return status;
    }

    return {
      isPermissionDenied: false,
      visibleConversationId: null,
      requestedConversationId: null,
      setVisibleConversationId(conversationId) {
        set({ visibleConversationId: conversationId });
        if (conversationId) notificationCenter.cancelNotification(conversationId).catch(ignoreError);
      },
      checkPermission: () => permissions.checkPermission('notifications').then(recordPermission),
      requestPermission: () => permissions.requestPermission('notifications').then(recordPermission),
    };
  });
}
