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
};
