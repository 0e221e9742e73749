import type { more as source } from '../en/more';
import type { TranslationWithoutSingular } from '../types';

export const more: TranslationWithoutSingular<typeof source> = {
  profile: {
    title: 'プロフィール',
    create: '名前と戦型を登録',
    edit: 'プロフィールを編集',
  },
  language: {
    title: '言語',
    system: '端末の設定（{{language}}）',
  },
  theme: {
    title: 'テーマ',
    system: '端末の設定',
    light: 'ライト',
    dark: 'ダーク',
  },
  about: {
    title: 'Rallybookについて',
    summary: 'プライバシーとライセンス',
    tagline: 'あなたの卓球ノート',
    version: 'バージョン {{version}}',
  },
  privacy: {
    title: 'プライバシー',
    storage: {
      title: '記録はこの端末に保存',
      text: 'アカウントなしで、オフラインでも使えます。記録はiCloudやGoogleのバックアップに含まれません。',
    },
    tracking: {
      title: 'トラッキングなし',
      text: '広告、利用状況の分析、クラッシュレポートの送信はありません。',
    },
    sync: {
      title: '同期は任意です',
      text: 'ログインして同期すると、メールアドレスと記録のコピー（他の選手についてのメモを含む）がサーバーに保存されます。このコピーはエンドツーエンドでは暗号化されません。アカウントを削除すると、どちらも消去されます。',
    },
    sharing: {
      title: '共有先はあなたが決めます',
      text: '書き出したファイルや試合の画像は、選んだ共有先にだけ送られます。ファイルを受け取った人は、その内容を読めます。',
    },
  },
  licenses: {
    title: 'ライセンス',
    summary: 'フォントとライブラリ',
    introduction: 'Rallybookは、次のオープンソースを利用しています。作者の皆さまに感謝します。',
    fonts: 'フォント',
    libraries: 'ライブラリ',
  },
};
