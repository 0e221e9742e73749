import type { stats as source } from '../en/stats';
import type { TranslationWithoutSingular } from '../types';

export const stats: TranslationWithoutSingular<typeof source> = {
  periodLabel: '期間',
  period: { month: '月間', year: '年間', all: '全期間' },
  chartSummary: '{{title}}。{{values}}',
  overallRecord: '合計 {{record}}',
  teamDrawCount_other: '団体戦の引き分け {{count}}回',
  matchCount_other: '{{count}}試合',
  ownMatches: {
    title: '自分の試合',
    description: '団体戦を含むシングルスとダブルス',
  },
  styles: {
    title: '戦型別の勝率',
    weakest: {
      attacker: 'いちばん苦手なのはドライブ攻撃型です。',
      'all-round': 'いちばん苦手なのはオールラウンド型です。',
      defender: 'いちばん苦手なのはカット主戦型です。',
      'pips-hitter': 'いちばん苦手なのは表ソフト攻撃型です。',
    },
    noWeakest: '苦手な戦型はまだ見つかっていません。同じ戦型と5試合すると判定できます。',
    noKnownStyle: '対戦相手の戦型を登録すると、苦手な戦型がわかります。',
  },
  trend: { month: '月別の勝率', year: '年別の勝率' },
  closeGames: {
    title: '接戦での強さ',
    deciding: '最終ゲーム',
    deuce: 'デュース',
    none: '記録なし',
  },
  weeklyHours: {
    title: '週ごとの練習時間',
    sessionCount_other: '練習{{count}}回',
    average: '週平均{{hours}}',
    barMeaning: {
      month: '棒は各月の週平均です。',
      year: '棒は各年の週平均です。',
    },
  },
  categories: {
    title: 'メニュー別の練習時間',
    total: '合計',
    more: 'ほか{{categoryCount}}メニュー',
    other: 'その他',
    showAll: 'すべてのメニューを表示',
    showFewer: '表示を減らす',
  },
  opponent: { title: '対戦相手', seeAll: '対戦相手をすべて見る' },
  partner: { title: 'ダブルスのパートナー', seeAll: 'パートナーをすべて見る' },
  firstUse: {
    title: '統計はまだありません',
    message: '試合や練習を記録すると、勝率や練習時間がここに表示されます。',
  },
  noMatches: {
    title: '試合はまだありません',
    inPeriod: {
      all: 'この期間は試合なし',
      official: 'この期間は公式戦なし',
      practice: 'この期間は練習試合なし',
    },
    message: '試合を記録すると、勝率や苦手な戦型がわかります。',
    showAll: 'すべての試合を表示',
  },
  noPractice: {
    title: 'この期間の練習はありません',
    message: '練習を記録すると、何に時間を使ったかがわかります。',
  },
};
