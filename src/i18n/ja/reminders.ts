import type { reminders as source } from '../en/reminders';
import type { TranslationWithoutSingular } from '../types';

export const reminders: TranslationWithoutSingular<typeof source> = {
  title: 'リマインダー',
  label: 'リマインダー',
  defaultOffset: '新しい予定の初期設定',
  defaultOffsetHint: '予定ごとに変更できます。登録済みの予定には影響しません。',
  untimedHint: '開始時刻がない予定は、{{time}}を基準にお知らせします。',
  offset: {
    none: 'リマインダーなし',
    atStart: '開始時刻',
    minutes_other: '{{count}}分前',
    hours_other: '{{count}}時間前',
    days_other: '{{count}}日前',
  },
  permission: {
    granted: {
      title: '通知はオンです',
      message: 'リマインダーはこの端末から届きます。オフラインでも使えます。',
    },
    undetermined: {
      title: 'リマインダーを受け取る',
      message: 'お知らせするには通知の許可が必要です。',
      action: '通知を許可',
    },
    denied: {
      title: '通知はオフです',
      message: '予定は保存できますが、端末の設定で通知を許可するまでリマインダーは届きません。',
      action: '設定を開く',
    },
  },
};
