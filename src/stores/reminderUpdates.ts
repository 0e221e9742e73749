import { Mutex } from 'async-mutex';

import { listUpcomingEvents } from '@/domain/calendar/calendarEvents';
import { createI18n } from '@/i18n/createI18n';
import { createDateFormatters } from '@/i18n/dateFormatters';
import { resolveLanguage } from '@/i18n/languages';
import { reconcileNotifications } from '@/reminders/reconcileNotifications';
import { buildReminderNotifications } from '@/reminders/reminderNotifications';
import type { Services, Unsubscribe } from '@/services/types';

import type { Stores } from './stores';

const EVENT_COLLECTIONS = ['plannedEvents', 'practices', 'tournaments'] as const;

async function updateReminders(stores: Stores, { notifications }: Services): Promise<void> {
  const { permission } = stores.notificationPermission.getState();
  if (permission === undefined) {
    return;
  }
  const device = stores.device.getState();
  const { journal } = stores.journal.getState();
  const language = resolveLanguage(stores.settings.getState().language, device.languageCodes);
  const { t } = createI18n(language);
  const reminders = buildReminderNotifications(
    permission === 'granted' ? listUpcomingEvents(journal, device.today) : [],
    createDateFormatters(t, language, device, device.today),
  );
  await reconcileNotifications(notifications, reminders, t('reminders.title'));
}

/** Derives the pending notifications from the journal, so that no writer has to reschedule them. */
export function watchReminders(stores: Stores, services: Services): Unsubscribe {
  const { refreshPermission } = stores.notificationPermission.getState();
  const mutex = new Mutex();
  let isUpdateQueued = false;

  /** Changes that arrive during an update share one further update. */
  function queueUpdate(): void {
    if (isUpdateQueued) {
      return;
    }
    isUpdateQueued = true;
    mutex
      .runExclusive(() => {
        isUpdateQueued = false;
        return updateReminders(stores, services);
      })
      .catch((error: unknown) => console.error('Failed to update the reminders', error));
  }

  const subscriptions = [
    // The device store refreshes at midnight and on foreground, when the permission, the time zone
    // or the locale may have changed. Every permission result then queues an update.
    stores.device.subscribe(refreshPermission),
    stores.notificationPermission.subscribe(queueUpdate),
    stores.settings.subscribe((settings, previous) => {
      if (settings.language !== previous.language) {
        queueUpdate();
      }
    }),
    stores.journal.subscribe(({ journal }, previous) => {
      if (EVENT_COLLECTIONS.some((name) => journal[name] !== previous.journal[name])) {
        queueUpdate();
      }
    }),
  ];
  void refreshPermission();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
