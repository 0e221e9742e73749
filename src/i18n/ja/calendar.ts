import type { calendar as source } from '../en/calendar';
import type { TranslationWithoutSingular } from '../types';

export const calendar: TranslationWithoutSingular<typeof source> = {
  schedule: '予定を追加',
  scheduleEvent: '練習や大会の予定を追加',
  logIt: '記録する',
  dateAndTime: '{{date}} {{time}}',
  monthPractice: '{{month}}の練習時間',
  monthRecord: '{{month}}の戦績',
  openTournament: '試合と結果',
  eventType: {
    training: '練習',
    tournament: '大会',
  },
  legend: {
    practice: '練習',
    match: '試合',
    training: '予定',
    tournament: '大会',
  },
  markerCount: {
    practice_other: '練習{{count}}件',
    match_other: '試合{{count}}件',
    training_other: '練習予定{{count}}件',
    tournament_other: '大会{{count}}件',
  },
  day: {
    nothingLogged: 'この日の記録はありません。',
    nothingPlanned: 'この日の予定はまだありません。',
    nothingForFilter: 'この日は条件に合う記録はありません。',
    showMore: 'さらに表示',
  },
  status: {
    logged: '記録済み',
    notLogged: '未記録',
  },
  upcoming: {
    title: '次の予定',
    thisWeek: '今週',
    nextWeek: '来週',
    emptyTitle: '予定はまだありません',
    emptyMessage: '練習や大会の予定を入れると、始まる前にお知らせします。',
    invitation: '練習や大会の予定を入れましょう',
  },
  form: {
    newTitle: '新しい予定',
    editTitle: '予定を編集',
    type: '予定の種類',
    title: 'タイトル',
    notesPlaceholder: {
      training: '取り組みたい課題など',
      tournament: '受付時間、交通手段、持ち物など',
    },
    saved: '予定を保存しました',
  },
  repeat: {
    label: '繰り返し',
    none: '1回のみ',
    weekly: '毎週',
    change: '変更',
    until: '終了日',
    everyWeek: '毎週 {{weekdays}}',
    untilDate: '{{date}}まで',
    occurrenceCount_other: '全{{count}}回',
  },
  series: {
    question: {
      edit: 'どの予定を変更しますか？',
      changeRepeat: 'これ以降の繰り返しを変更しますか？',
      delete: 'どの予定を削除しますか？',
    },
    followingCount_other: 'この練習はあと{{count}}回繰り返されます。',
    scope: {
      single: 'この予定のみ',
      following: 'これ以降すべて',
    },
  },
  deletion: {
    title: 'この予定を削除しますか？',
    message: 'カレンダーから削除され、リマインダーも届かなくなります。元には戻せません。',
    tournamentMessage: '開始時刻、リマインダー、メモを削除します。大会と試合の記録は残ります。',
    done_other: '予定を{{count}}件削除しました',
  },
};
