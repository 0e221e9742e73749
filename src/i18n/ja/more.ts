import type { more as source } from '../en/more';
import type { TranslationWithoutSingular } from '../types';

export const more: TranslationWithoutSingular<typeof source> = {
  profile: { title: 'プロフィール', create: '名前と戦型を登録', edit: 'プロフィールを編集' },
  language: { title: '言語', system: '端末の設定（{{language}}）' },
  theme: { title: 'テーマ', system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  about: {
    title: 'Rallybookについて',
    summary: 'バージョン・プライバシー・ライセンス',
  },
};
