import type { home as source } from '../en/home';
import type { TranslationWithoutSingular } from '../types';

export const home: TranslationWithoutSingular<typeof source> = {
  title: '{{month}}のまとめ',
  record: '今月の戦績',
  noMatches: '今月の結果はまだありません',
  practiceTime: '練習時間',
  sessions: '練習回数',
  sessionCount: '{{sessionCount}}回',
  welcome: {
    title: 'Rallybookへようこそ',
    heading: '最初のページを書こう',
    message: '練習や試合を記録すると、今月のまとめがここに表示されます。',
    privacy: 'アカウントは不要です。\n記録は端末内に保存します。',
    returning: '以前にRallybookを使っていましたか？',
    restore: '記録を復元',
    signIn: 'ログイン',
  },
};
