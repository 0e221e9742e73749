import type { practice as source } from '../en/practice';
import type { TranslationWithoutSingular } from '../types';

export const practice: TranslationWithoutSingular<typeof source> = {
  title: '練習',
  startTime: '開始',
  endTime: '終了',
  duration: '練習時間',
  otherDuration: 'その他',
  durationInMinutes: '練習時間（分）',
  minuteUnit: '分',
  locationPlaceholder: '体育館・卓球場など',
  form: {
    newTitle: '練習を記録',
    editTitle: '練習を編集',
    repeatLast: '前回と同じ内容にする',
    activities: '練習メニュー',
    showAll: 'すべてのメニューを表示',
    showFewer: '表示を減らす',
    itemMinutes: 'メニューごとの時間',
    optional: '任意',
    itemTotal: '{{durationMin}}分中{{enteredMin}}分',
    minutesOf: '{{name}}の時間（分）',
    notesPlaceholder: 'うまくいったこと、次の課題など',
    saved: '練習を保存しました',
  },
  longDuration: {
    title: '練習時間は{{duration}}ですか？',
    message: '12時間を超えています。保存する前に確認してください。',
    confirm: 'このまま保存',
  },
  detail: {
    activities: '練習メニュー',
    from: '{{start}}から',
    until: '{{end}}まで',
    share: '練習時間に占める割合',
  },
  empty: {
    title: '練習の記録はまだありません',
    message: '時間とメニューを記録すると、練習量が自動で集計されます。',
    action: '最初の練習を記録',
  },
  deletion: {
    title: 'この練習を削除しますか？',
    message: '練習時間や目標の集計から外れます。元には戻せません。',
    done: '練習を削除しました',
  },
};
