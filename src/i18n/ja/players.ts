import type { players as source } from '../en/players';
import type { TranslationWithoutSingular } from '../types';

export const players: TranslationWithoutSingular<typeof source> = {
  title: '選手',
  description: '対戦相手とパートナー',
  count_other: '{{count, number}}人',
  style: {
    attacker: 'ドライブ攻撃型',
    'all-round': 'オールラウンド型',
    defender: 'カット主戦型',
    'pips-hitter': '表ソフト攻撃型',
    unknown: '不明',
  },
};
