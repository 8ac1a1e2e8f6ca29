import type { Catalog } from '../Catalog';

export const general: Pick<
  Catalog,
  'common' | 'tabs' | 'calendar' | 'age' | 'launch' | 'fieldErrors' | 'failures'
> = {
  common: {
    appName: 'Evenpace',
    ok: 'OK',
    cancel: 'キャンセル',
    close: '閉じる',
    back: '戻る',
    done: '完了',
    save: '保存',
    delete: '削除',
    dismiss: '閉じる',
    retry: '再試行',
    more: 'その他',
    yes: 'はい',
    no: 'いいえ',
    search: '検索',
    noMatches: '該当なし',
    optional: '任意',
    date: '日付',
    currency: '通貨',
    today: '今日',
    todayDate: '今日（{{date}}）',
    dateRange: '{{start}}〜{{end}}',
    listSeparator: '、',
    discardTitle: '変更を破棄しますか？',
    discardMessage: 'この画面で入力した内容は保存されていません。',
    discard: '破棄',
    keepEditing: '編集を続ける',
    failureTitle: '完了できませんでした',
    importFailed: 'ファイルを読み込めませんでした',
    missingTitle: '表示する内容がありません',
    recalculating: '履歴を更新中…',
    readingFile: 'ファイルを確認中…',
    importing: '読み込み中…',
  },
  tabs: { overview: '概要', assets: '資産', archive: '履歴', tax: '税金', settings: '設定' },
  calendar: { jump: '年月を選択', previousMonth: '前の月', nextMonth: '次の月' },
  age: {
    now: 'たった今',
    minutes: '{{value}}分',
    hours: '{{value}}時間',
    days: '{{value}}日',
    ago: '{{age}}前',
    spoken: '最終更新、{{age}}',
    staleSpoken: '更新が必要です。最終更新、{{age}}',
  },
  launch: {
    loading: '記録を開いています',
    tagline: '積み重ねた投資と、\nその成長を記録。',
    start: 'はじめる',
    everything: {
      title: 'すべての資産をひとつに',
      message: '暗号資産、株式、投資信託、現金、不動産、ローンを米ドルで合計します。',
    },
    privacy: {
      title: 'データはiPhoneの中に',
      message: 'アカウントは不要です。秘密鍵、シードフレーズ、パスワードを尋ねることはありません。',
    },
    noAdvice: {
      title: '記録のためのアプリです',
      message:
        '証券会社やウォレットではありません。投資・税務・法律の助言や、収益の保証は行いません。投資はご自身の判断で行ってください。',
    },
    crash: {
      title: '問題が発生しました',
      message: '保存済みのデータは残っています。再試行して開き直してください。',
    },
    newerDatabase: {
      title: 'アップデートが必要です',
      message:
        '記録は新しいバージョンのEvenpaceで保存されています。データはそのまま残っています。開くにはアプリをアップデートしてください。',
    },
    unreadableDatabase: {
      title: '記録を開けませんでした',
      message:
        'データは変更も消去もされていません。iPhoneの空き容量を確認して、もう一度お試しください。記録が失われるため、アプリは削除しないでください。',
    },
  },
  fieldErrors: {
    invalid: '値が正しくありません。',
    required: '必須項目です。',
    notNumber: '数値を入力してください。',
    negative: 'マイナスの値は入力できません。',
    notPositive: '0より大きい値を入力してください。',
    tooManyDigits: '整数{{integerDigits}}桁、小数{{decimalPlaces}}桁以内で入力してください。',
    nameTooLong: '{{nameLength}}文字以内で入力してください。',
    noteTooLong: '{{noteLength, number}}文字以内で入力してください。',
    invalidDate: '日付が正しくありません。',
    dateTooEarly: '{{firstYear}}年より前の日付は指定できません。',
    dateInFuture: '未来の日付は指定できません。',
    invalidId: 'IDが正しくありません。',
    invalidCurrency: '対応していない通貨です。',
    invalidSplitTerm: '1〜{{splitTerm, number}}の整数を入力してください。',
    splitChangesNothing: '異なる2つの数を入力してください。',
    feeExceedsAmount: '手数料は金額より少なくしてください。',
    duplicate: '同じ値の項目がすでにあります。',
    unknownAsset: '対応する資産がファイルにありません。',
  },
  failures: {
    writeFailed:
      '保存できなかったため、データは変更されていません。iPhoneの空き容量を確認して、もう一度お試しください。',
    exceedsHoldings:
      '保有数量を超えています。{{date}}の売却数量{{quantity}}が、その時点の保有数量{{heldQuantity}}を上回ります。',
    rateRequired: '{{currency}}の対米ドルレートを入力してください。',
    assetLimit: '無料プランで登録できる資産は{{assetCount}}件までです。Proならさらに追加できます。',
    assetLocked: '取引のある資産は、通貨と種類を変更できません。',
    tradeLimit: '記録できる取引は{{tradeCount, number}}件までです。データは変更されていません。',
    notFound: 'この項目は削除または変更されています。',
    proRequired: 'Evenpace Proの機能です。',
    shareFailed:
      'ファイルを共有できませんでした。iPhoneの空き容量を確認して、もう一度お試しください。',
    fileTooLarge: 'ファイルが{{fileMegabytes}} MBを超えています。データは変更されていません。',
    fileUnreadable:
      'ファイルをテキストとして読み取れませんでした。表計算ソフトのファイルは「CSV UTF-8」で保存して、もう一度お試しください。',
    malformedJson: 'ファイルが破損しているか、JSON形式ではありません。データは変更されていません。',
    notBackup: 'Evenpaceのバックアップではありません。データは変更されていません。',
    unsupportedVersion:
      'このバックアップの形式（バージョン{{version}}）には対応していません。Evenpaceをアップデートして、もう一度お試しください。データは変更されていません。',
    invalidRecord:
      '{{recordNumber, number}}件目の記録（{{location}}）：{{reason}}データは変更されていません。',
  },
};
