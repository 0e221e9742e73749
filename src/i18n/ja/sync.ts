import type { sync as source } from '../en/sync';
import type { TranslationWithoutSingular } from '../types';

export const sync: TranslationWithoutSingular<typeof source> = {
  title: '同期',
  account: 'アカウント',
  syncNow: '今すぐ同期',
  retry: '再試行',
  signInAgain: '再ログイン',
  lastSync: '前回の同期',
  neverSynced: '未実行',
  pendingChanges: '未送信の変更',
  exportFirst: '先に書き出す',
  lastWriteWins:
    '同期する前に2台の端末で同じ記録を編集した場合は、あとから編集した内容が残ります。',
  introduction: {
    title: 'どの端末でも同じ記録',
    message: 'ログインすると記録がクラウドにも保存され、別の端末でも続きから使えます。',
    note: '同期は任意です。\nオフでも全機能を使えます。',
  },
  state: {
    signedOut: 'オフ · この端末のみに保存',
    off: '同期はオフです',
    syncing: '同期中…',
    failed: '同期できません',
    pending: '同期待ち',
    synced: '同期済み',
  },
  switch: {
    label: 'この端末を同期',
    on: '変更は自動で同期されます。',
    off: 'この端末からは何も送信されません。',
  },
  progress: {
    push: '送信中：{{sentCount, number}} / {{totalCount, number}}件',
    pull: '受信中：{{receivedCount, number}}件',
  },
  failure: {
    unreachable: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
    timeout: 'サーバーの応答に時間がかかっています。もう一度お試しください。',
    rateLimited: '回数の上限に達しました。{{duration}}後にもう一度お試しください。',
    server: 'サーバーで問題が発生しています。しばらくしてからお試しください。',
    storage: 'この端末に保存できませんでした。空き容量を確認して、もう一度お試しください。',
    signInRequired: 'ログインの有効期限が切れました。記録はこの端末に残っています。',
    rejectedChanges:
      '一部の記録をサーバーが受け付けませんでした。該当する記録はこの端末にだけ残っています。',
    invalidEmail: 'このアドレスにはコードを送信できません。入力内容を確認してください。',
    invalidCode: 'コードが違うか、有効期限が切れています。確認するか、再送信してください。',
    mailUnavailable: 'メールを送信できませんでした。少し待ってからお試しください。',
  },
  signIn: {
    title: 'ログイン',
    done: 'ログインしました。同期はオンです。',
    email: {
      heading: 'パスワードは不要',
      message: '6桁のコードをメールでお送りします。初回のログインでアカウントが作成されます。',
      label: 'メールアドレス',
      privacy:
        'サーバーにはメールアドレスと記録のコピーが、同期のためだけに保存されます。どちらもいつでも削除できます。',
      submit: 'コードを送信',
    },
    code: {
      heading: 'メールを確認',
      message: '{{email}} にコードを送信しました。10分間有効です。',
      label: '6桁のコード',
      resendIn: '{{seconds}}秒後にコードを再送信できます',
      resend: 'コードを再送信',
      changeEmail: '別のアドレスを使う',
    },
  },
  choice: {
    firstSignIn: {
      heading: 'この端末に記録があります',
      message_other: 'この端末の{{count, number}}件の記録をどうしますか？',
    },
    otherAccount: {
      heading: '前回とは別のアカウントです',
      message_other:
        'この端末には別のアカウントの記録が{{count, number}}件あります。{{email}} に追加しますか？',
    },
    merge: {
      title: '統合する',
      description: '両方を残します。この端末の記録をクラウドの記録に加えます。',
    },
    keepCloud: {
      title: 'クラウドの記録だけ残す',
      description: 'この端末の記録をクラウドの記録で置き換えます。先に件数を確認できます。',
    },
    submit: '次へ',
  },
  replace: {
    heading: 'この端末の記録を置き換えますか？',
    message: 'この端末にしかない記録は完全に削除されます。書き出しておけばコピーを残せます。',
    local: 'この端末',
    cloud: 'クラウド',
    emptyCloud: 'クラウドに記録がないため、置き換えると記録は空になります。',
    confirm: '置き換える',
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'この端末の記録も、クラウドのコピーもそのまま残ります。',
    pending_other: '未送信の変更が{{count, number}}件あります。次回のログイン時に同期されます。',
    done: 'ログアウトしました',
  },
  deleteAccount: {
    label: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      'アカウントとクラウドのコピーは完全に削除され、すべての端末で同期が止まります。この端末の記録は残ります。',
    done: 'アカウントを削除しました',
    failed: 'アカウントを削除できませんでした',
  },
  deleteAll: {
    label: 'すべてのデータを削除',
    title: 'すべてのデータを削除しますか？',
    message: 'この端末のすべての記録とリマインダーを削除します。元には戻せません。',
    signedInMessage:
      'この端末のすべての記録とリマインダーを削除し、ログアウトします。クラウドのコピーは残り、ログインすると元に戻ります。',
    pending_other: '未送信の変更{{count, number}}件は失われます。',
    syncFirst: '先に同期する',
    confirm: 'すべて削除',
    done: 'この端末のデータをすべて削除しました',
  },
};
