import type { players as source } from '../en/players';
import type { TranslationWithoutSingular } from '../types';

export const players: TranslationWithoutSingular<typeof source> = {
  style: {
    attacker: 'ドライブ攻撃型',
    'all-round': 'オールラウンド型',
    defender: 'カット主戦型',
    'pips-hitter': '表ソフト攻撃型',
    unknown: '不明',
  },
};
