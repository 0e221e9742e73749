import type { log as source } from '../en/log';
import type { TranslationWithoutSingular } from '../types';

export const log: TranslationWithoutSingular<typeof source> = {
  segments: { practice: '練習', matches: '試合' },
  search: '検索',
  closeSearch: '検索を閉じる',
  searchLabel: { practice: 'メニュー・場所・メモ', matches: '選手・チーム・メモ' },
  noMatches: {
    title: '試合の記録はまだありません',
    message: '各ゲームのスコアを入力すると、勝敗は自動で計算されます。',
    action: '最初の試合を記録',
  },
};
