import type { backup as source } from '../en/backup';
import type { TranslationWithoutSingular } from '../types';

export const backup: TranslationWithoutSingular<typeof source> = {
  title: '書き出しと復元',
  systemBackupNote:
    '端末のバックアップ（iCloudやGoogle）に記録は含まれません。同期か書き出しでバックアップしましょう。',
  export: {
    title: '書き出し',
    last: '前回の書き出し：{{date}}',
    never: 'まだ書き出していません',
    description: 'すべての記録を1つのファイルに保存します。バックアップや機種変更に使えます。',
    action: '記録を書き出す',
    progress: 'ファイルを作成中',
    failedTitle: '書き出せませんでした',
    failedMessage: '記録は変更されていません。空き容量を確認して、もう一度お試しください。',
    oversizedTitle: '復元できないサイズです',
    oversizedMessage:
      'ファイルにはすべての記録が入りますが、Rallybookでは復元できません。上限は{{MAX_BACKUP_MEGABYTES}} MB、{{MAX_BACKUP_RECORD_COUNT, number}}件です。',
    oversizedAction: 'このまま書き出す',
  },
  restore: {
    title: '復元',
    subtitle: '今ある記録は消えません',
    description: '書き出したファイルを今の記録に取り込みます。変更内容は事前に確認できます。',
    emptyTitle: '記録を復元しましょう',
    emptyMessage:
      'Rallybookから書き出したファイルを選んでください。ファイル名は「rallybook」で始まります。',
    chooseFile: 'ファイルを選ぶ',
    checking: 'ファイルを確認中',
    action_other: '{{count, number}}件を復元',
    progress: '復元中',
    done_other: '{{count, number}}件を復元しました',
    failed:
      '復元できませんでした。記録は変更されていません。空き容量を確認して、もう一度お試しください。',
    nothingChanged: '記録は変更されていません。',
  },
  preview: {
    title: 'このファイルを復元しますか？',
    upToDateTitle: '復元する記録はありません',
    exportedOn: '{{date}}に書き出したファイル',
    added_other: '{{count, number}}件を追加',
    updated_other: '{{count, number}}件を更新',
    deleted_other: '削除した{{count, number}}件を元に戻す',
    unchanged_other: '{{count, number}}件は変更なし',
    unchangedReason: 'この端末に同じ内容か、より新しい内容があります。',
  },
  counts: {
    Match_other: '試合{{count, number}}件',
    Practice_other: '練習{{count, number}}件',
    Player_other: '選手{{count, number}}人',
    Tournament_other: '大会{{count, number}}件',
    PlannedEvent_other: '予定{{count, number}}件',
    Goal_other: '目標{{count, number}}件',
    Category_other: 'メニュー{{count, number}}件',
    OwnProfile: 'プロフィール',
  },
  recordTypes: {
    Match: '試合',
    TeamMatch: '団体戦',
    Practice: '練習',
    Player: '選手',
    Tournament: '大会',
    PlannedEvent: '予定',
    Goal: '目標',
    Category: 'メニュー',
  },
  entryNumber: '{{number}}件目',
  failures: {
    unreadable: {
      title: 'ファイルを読み込めません',
      message:
        'Rallybookから書き出したファイルか確認してください。クラウド上にある場合は、先にこの端末へダウンロードしてください。',
    },
    tooLarge: {
      title: 'ファイルが大きすぎます',
      message: '復元できるファイルは{{MAX_BACKUP_MEGABYTES}} MBまでです。',
    },
    tooManyRecords: {
      title: '記録が多すぎます',
      message: '1つのファイルから復元できる記録は{{MAX_BACKUP_RECORD_COUNT, number}}件までです。',
    },
    empty: {
      title: 'ファイルが空です',
      message: '記録が入っていません。別のファイルを選んでください。',
    },
    foreign: {
      title: 'Rallybookのファイルではありません',
      message:
        'Rallybookが保存したままのファイル（UTF-8のJSON）を選んでください。ファイル名は「rallybook」で始まります。',
    },
    damaged: {
      title: 'ファイルが壊れています',
      message:
        '途中で切れているか、内容が書き換えられています。もう一度この端末にコピーするか、書き出し直してください。',
    },
    newer: {
      title: 'Rallybookを更新してください',
      message:
        'このファイルは新しいバージョンのRallybookで作成されました。更新してから、もう一度お試しください。',
    },
    invalidEntry: {
      title: '正しくない記録があります',
    },
  },
  entryErrors: {
    missingField: '項目「{{field}}」がありません。',
    invalidField: '項目「{{field}}」の値が正しくありません。',
    textTooLong: '項目「{{field}}」が{{limit, number}}文字を超えています。',
    aboveLimit: '項目「{{field}}」が上限の{{limit, number}}を超えています。',
    recordTooLarge:
      'サイズが{{MAX_RECORD_KILOBYTES}} KBを超えているか、階層が{{MAX_RECORD_DEPTH}}段を超えています。',
  },
};
