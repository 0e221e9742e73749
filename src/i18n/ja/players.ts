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
  hand: { right: '右利き', left: '左利き' },
  grip: { shakehand: 'シェークハンド', penhold: 'ペンホルダー' },
  side: { fh: 'フォア', bh: 'バック' },
  rubberType: { inverted: '裏ソフト', shortPips: '表ソフト', longPips: '粒高', antiSpin: 'アンチ' },
  add: '選手を追加',
  search: '名前・所属',
  record: '{{wins}}勝{{losses}}敗',
  empty: {
    title: '選手はまだいません',
    message: '相手の戦型や特徴をメモして、次の試合の前に見返しましょう。',
  },
  form: {
    newTitle: '選手を追加',
    own: {
      title: 'プロフィール',
      saved: 'プロフィールを保存しました',
      notesPlaceholder: 'ラケット、スポンジの厚さ、貼り替えた日など',
    },
    other: {
      title: '選手を編集',
      saved: '選手を保存しました',
      notesPlaceholder: 'サーブの特徴、弱点、効いた戦術など',
    },
    duplicateName: '{{name}}はすでに登録されています。別の選手の場合のみ保存してください。',
    club: '所属',
    style: '戦型',
    hand: '利き手',
    grip: 'グリップ',
    rubber: { fh: 'フォア面のラバー', bh: 'バック面のラバー' },
    rubberName: 'メーカー・製品名',
  },
  detail: {
    title: '選手',
    headToHead: '対戦成績',
    asPartner: 'ペアでの戦績',
    noResults: '結果はまだありません',
    recentMatches: '最近の試合',
    showRecent: '最近の試合のみ',
    addDetails: 'どんな選手ですか？',
    addDetailsHint: '戦型・ラバー・メモを追加',
  },
  deletion: {
    title: '{{name}}を削除しますか？',
    withMatches_other:
      'この選手の試合が{{count, number}}件あります。試合の記録は残り、「削除された選手」と表示されます。元には戻せません。',
    noMatches: 'この選手の試合はありません。元には戻せません。',
    done: '選手を削除しました',
  },
};
