import type { backup as source } from '../en/backup';
import type { TranslationWithoutSingular } from '../types';

export const backup: TranslationWithoutSingular<typeof source> = {
  title: '書き出しと復元',
  export: {
    last: '前回の書き出し：{{date}}',
    never: 'まだ書き出していません',
    failedTitle: '書き出せませんでした',
    failedMessage: '記録は変更されていません。空き容量を確認して、もう一度お試しください。',
  },
};
