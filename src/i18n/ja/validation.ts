import type { validation as source } from '../en/validation';
import type { TranslationWithoutSingular } from '../types';

export const validation: TranslationWithoutSingular<typeof source> = {
  required: '入力してください。',
  nameTooLong: '{{MAX_NAME_LENGTH}}文字以内で入力してください。',
  notesTooLong: '{{MAX_NOTES_LENGTH, number}}文字以内で入力してください。',
  endDateBeforeStart: '終了日が開始日より前になっています。',
  opponentRequired: '対戦相手を選んでください。',
  twoOpponentsRequired: 'ダブルスには対戦相手が2人必要です。',
  partnerRequired: 'ダブルスにはパートナーが必要です。',
  duplicatePlayer: '同じ選手を1試合で2回選ぶことはできません。',
  gameTotalsInvalid: 'ゲームカウントが、選んだゲーム数と合いません。',
  terminationResultRequired: 'どちらが勝ったか選んでください。',
  tooManySubMatches: '団体戦は最大{{MAX_SUB_MATCH_COUNT}}試合です。',
  scheduledCountInvalid:
    '{{MIN_SCHEDULED_SUB_MATCH_COUNT}}〜{{MAX_SUB_MATCH_COUNT}}の数を入力してください。',
  moreResultsThanScheduled: '結果の数がこの方式の試合数を超えています。',
  endTimeBeforeStart:
    '終了時刻は開始時刻より後にしてください。日付をまたいだ場合は練習時間を指定してください。',
  durationRequired: '練習時間か、開始と終了の時刻を選んでください。',
  durationInvalid: '時間は「75」のように分単位の整数で入力してください。',
  durationTooLong: '1回の練習は24時間までです。',
  itemMinutesInvalid: '「20」のように分単位の整数で入力してください。',
  itemMinutesAboveDuration: 'メニューの合計時間が練習時間を超えています。',
  duplicateCategoryName: '同じ名前のメニューがすでにあります。',
  weekdayRequired: '曜日を1つ以上選んでください。',
  repeatTooLong: '繰り返しは最長1年です。',
  repeatHasNoOccurrence: 'この期間には選んだ曜日がありません。',
  targetInvalid: '0より大きい数を入力してください。',
  targetNotInteger: '整数で入力してください。',
  targetTooLarge: '目標値は{{MAX_GOAL_TARGET, number}}までです。',
  emailInvalid: 'name@example.com のようなメールアドレスを入力してください。',
  codeInvalid: 'メールに記載された6桁の数字を入力してください。',
};
