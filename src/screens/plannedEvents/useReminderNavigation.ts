import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens the planned event whose reminder the user pressed. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToPress((eventId) =>
        navigation.navigate('PlannedEventDetail', { eventId }),
      ),
    [navigation, notifications],
  );
}
