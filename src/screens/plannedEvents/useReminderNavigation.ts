import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { useServices } from '@/services/ServicesContext';

/** Opens the planned event whose reminder the user pressed. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { dismissOverlays } = useOverlays();
  useEffect(
    () =>
      notifications.subscribeToPress((eventId) => {
        dismissOverlays();
        navigation.navigate('PlannedEventDetail', { eventId });
      }),
    [dismissOverlays, navigation, notifications],
  );
}
