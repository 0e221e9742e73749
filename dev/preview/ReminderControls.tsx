import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { notifications } from './services';

const SHOWN_REMINDER_COUNT = 3;

export function ReminderControls(): ReactNode {
  const { permission, scheduled } = useStore(notifications.state);
  const nextReminders = scheduled
    .toSorted((first, second) => first.timestamp - second.timestamp)
    .slice(0, SHOWN_REMINDER_COUNT);
  return (
    <fieldset>
      <legend>Notifications ({scheduled.length} pending)</legend>
      <label>
        Permission
        <select
          value={permission}
          onChange={({ target }) =>
            notifications.state.setState({ permission: target.value as typeof permission })
          }
        >
          <option>undetermined</option>
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      {nextReminders.map(({ id, title, timestamp }) => (
        <button key={id} onClick={() => notifications.pressNotification(id)}>
          Press “{title}”, due {dayjs(timestamp).format('YYYY-MM-DD HH:mm')}
        </button>
      ))}
    </fieldset>
  );
}
