import type { tournaments as source } from '../en/tournaments';
import type { TranslationWithoutSingular } from '../types';

export const tournaments: TranslationWithoutSingular<typeof source> = {
  title: '大会',
  add: '大会を追加',
  search: '大会名・場所',
  status: { running: '開催中', upcoming: '開催予定', past: '過去の大会' },
  recordLabel: '{{wins}}勝{{losses}}敗',
  summary: {
    next: '次回：{{name}}（{{date}}）',
    total_other: '{{count}}大会',
  },
  empty: {
    title: '大会はまだありません',
    message: '大会やリーグ戦を追加すると、試合をまとめて振り返れます。',
    action: '最初の大会を追加',
  },
  detail: {
    startsIn: 'あと{{dayCount}}日',
    record: 'この大会の戦績',
    ownRecord: '自分の試合',
    noResult: '結果はまだありません',
    noMatches: {
      title: '試合はまだありません',
      message: '試合を記録すると、この大会の戦績がここに表示されます。',
    },
  },
  plan: {
    title: '開始時刻とリマインダー',
    add: '開始時刻とリマインダーを設定',
    withReminder: 'リマインダーあり',
    withoutReminder: 'リマインダーなし',
  },
  form: {
    newTitle: '大会を追加',
    editTitle: '大会を編集',
    name: '大会名',
    startDate: '初日',
    endDate: '最終日',
    locationPlaceholder: '体育館や市区町村',
    level: '大会の規模',
    levelPlaceholder: '下から選ぶか、自由に入力',
    levels: {
      club: '部内・クラブ内',
      local: '市区町村大会',
      regional: '都道府県大会',
      national: '全国大会',
      international: '国際大会',
    },
    saved: '大会を保存しました',
  },
  deletion: {
    title: '「{{name}}」を削除しますか？',
    message: 'カレンダーの予定とリマインダーも削除されます。元には戻せません。',
    messageWithMatches_other:
      '{{count}}試合の記録は残ります。カレンダーの予定とリマインダーは削除されます。',
    done: '大会を削除しました',
  },
};
