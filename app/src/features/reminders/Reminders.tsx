import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useApi } from '@/api/queries';
import { deviceOwner } from '@/api/session';
import { gateway } from '@/notifications/local-gateway';
import { askPermission, checkPermission, usePermission } from '@/notifications/permission';
import { syncReminders } from '@/notifications/sync';

/** Keeps the device's notifications up to date, and follows a tap on one. It draws nothing. */
export function Reminders() {
  const navigation = useNavigation();
  const [recipient] = useState(deviceOwner);
  const permission = usePermission();
  const enabled = permission !== null && permission !== 'unsupported';
  const { data, readAt } = useApi('GET /reminders', {}, { enabled });
  // An answer kept from an earlier run may be older than what has been told since.
  const [keptReadAt] = useState(readAt);
  const facts = readAt() === keptReadAt ? undefined : data;

  useEffect(() => {
    void checkPermission();
    // It may have been changed in the system's settings meanwhile.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission();
    });
    return () => appState.remove();
  }, []);

  // The system asks once, so it waits until there is something to be reminded of.
  const hasCause = facts && (facts.dailyDigest || facts.openTodos + facts.activePlans > 0);
  useEffect(() => {
    if (permission === 'unasked' && hasCause) void askPermission();
  }, [permission, hasCause]);

  useEffect(() => {
    if (recipient && facts) void syncReminders(recipient, facts);
  }, [recipient, facts, permission]);

  useEffect(
    () =>
      gateway.onReceive(({ opens }) => {
        if ('id' in opens) navigation.navigate(opens.screen, { id: opens.id });
        else navigation.navigate('Tabs', { screen: opens.screen }, { pop: true });
      }),
    [navigation],
  );

  return null;
}
