import type { goals as source } from '../en/goals';
import type { TranslationWithoutSingular } from '../types';

export const goals: TranslationWithoutSingular<typeof source> = {
  title: '目標',
  add: '目標を追加',
  seeAll: '目標をすべて見る',
  noneActive: '挑戦中の目標はありません',
  activeCount_other: '{{count}}件に挑戦中',
  status: { active: '挑戦中', achieved: '達成', missed: '未達成' },
  notStarted: '開始前',
  daysLeft_other: '残り{{count}}日',
  fraction: '{{amount, number}} / {{target, number}}',
  metrics: {
    matches: '試合数',
    wins: '勝利数',
    officialMatches: '公式戦の数',
    practiceSessions: '練習回数',
    practiceHours: '練習時間',
  },
  currentTitle: {
    week: '今週の{{metric}}',
    month: '今月の{{metric}}',
    year: '今年の{{metric}}',
  },
  amount: {
    matches_other: '{{count}}試合',
    wins_other: '{{count}}勝',
    officialMatches_other: '{{count}}試合',
    practiceSessions_other: '{{count}}回',
  },
  invitation: { title: '目標を立てる', message: '試合数、勝利数、練習時間など' },
  empty: {
    title: '目標を立てましょう',
    message: '目標を決めると、記録した試合や練習が自動で集計されます。',
  },
  detail: {
    title: '目標',
    onTrack: '順調',
    behindPace: '遅れぎみ',
    remaining: '達成まであと',
    timeLeft: '残り日数',
    dayCount_other: '{{count}}日',
    pace: {
      daily: '1日{{amount}}のペースで達成できます。',
      weekly: '週{{amount}}のペースで達成できます。',
      interval: '{{dayCount}}日に{{amount}}のペースで達成できます。',
    },
    shortfall: '達成まであと{{amount}}でした。',
  },
  celebration: {
    title: '達成おめでとう！',
    onLastDay: '最終日の{{date}}に達成しました。',
    early_other: '{{date}}に、{{count}}日を残して達成しました。',
  },
  chart: {
    title: 'これまでの推移',
    evenPace: '目安のペース',
    summary: '{{date}}からの合計は{{amount}}、目標は{{target}}',
  },
  repetition: {
    action: '{{period}}も挑戦する',
    existing: '{{period}}も設定済み',
    failed: '保存できませんでした。空き容量を確認して、もう一度お試しください。',
  },
  form: {
    newTitle: '目標を追加',
    editTitle: '目標を編集',
    metric: '目標の種類',
    period: '期間',
    periods: { week: '1週間', month: '1か月', year: '1年', custom: '指定' },
    start: '開始日',
    end: '終了日',
    target: '目標値',
    previousAmount: '参考：{{period}}は{{amount}}',
    saved: '目標を保存しました',
  },
  deletion: {
    title: 'この目標を削除しますか？',
    message: '試合や練習の記録は残ります。',
    done: '目標を削除しました',
  },
};
