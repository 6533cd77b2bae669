import { createStore, useStore } from '@/api/store';
import { gateway } from './local-gateway';
import type { NotificationPermission } from './push-gateway';

const permissionStore = createStore<NotificationPermission | null>(null);

/** `null` until the system has answered. */
export const usePermission = () => useStore(permissionStore);

export async function checkPermission(): Promise<void> {
  permissionStore.set(await gateway.permission());
}

export async function askPermission(): Promise<void> {
  await gateway.requestPermission();
  await checkPermission();
}
