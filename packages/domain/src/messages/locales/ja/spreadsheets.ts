export default {
  labeledText: '{{header}}：{{text}}',
  quotedText: '「{{text}}」',
  unnamedColumn: '{{number}}列目',
  progress: {
    comparing: '重複を確認中',
    reading: 'ファイルを読み込み中',
    checking: '各行を確認中',
    saving: '保存中',
    undoing: 'インポートを取り消し中',
    collecting: '記録を収集中',
    writing: 'ファイルを書き出し中',
  },
  export: {
    title: 'エクスポート',
    failed: 'エクスポートできませんでした。端末の空き容量を確認して、もう一度お試しください。',
    nothing: 'エクスポートする記録がありません',
    workbookHeading: 'すべてを1つのファイルに',
    workbook: 'ブック（.xlsx）',
    workbookContents: '記録の種類ごとに1シート',
    workbookHint:
      '表計算ソフトで開いたり、このアプリにインポートしたりできます。写真と書類は一覧のみで、ファイル自体はバックアップに含まれます。',
    calendarHeading: 'カレンダー',
    calendar: 'カレンダーファイル（.ics）',
    calendarHint:
      '繰り返しとリマインダーを含む、カレンダーアプリ用のファイルです。アーカイブしたペットは含まれません。',
    calendarHintIos:
      'iPhoneやiPadでは、共有先に「カレンダー」が表示されません。ファイルを自分宛てに送信し、「メール」で開いて「すべて追加」をタップしてください。',
    csvHeading: '記録の種類ごと（.csv）',
    listsContents: '動物の種類、記録の種類、グループ',
    workbookName: 'ペット記録-{{date}}',
    calendarName: 'ペットカレンダー-{{date}}',
    csvName: '{{table}}-{{date}}',
  },
  import: {
    title: 'インポート',
    introductionTitle: '表計算ファイルを取り込む',
    introduction:
      'ペット、体重、測定値、ワクチン接種、通院などを記録したExcelブック（.xlsx）またはCSVファイルを選んでください。保存する前にプレビューで確認できます。',
    chooseFile: 'ファイルを選択',
    change: '変更',
    changeFile: 'ファイルを変更',
    rowCount_other: '{{count}}行',
    readFailed:
      'ファイルを読み込めませんでした。この端末にコピーしてから、もう一度お試しください。',
    saveFailed:
      '一部の行を保存できませんでした。端末の空き容量を確認して、もう一度お試しください。同じ行が二重に保存されることはありません。',
    petDeleted: 'そのペットは削除されています。別のペットを選んでください。',
    save: 'インポート',
    saveRows_other: '{{count}}行をインポート',
    imported_other: '{{count}}行をインポートしました',
    done: '完了',
    undo: 'インポートを取り消す',
    undone: 'インポートを取り消しました。',
    anotherFile: '別のファイルをインポート',
    anotherSheet: '別のシートをインポート',
  },
  options: {
    sheet: 'シート',
    allSheets: 'すべてのシート',
    table: 'インポート先',
    fromFile: 'ファイルのとおり',
    petWithSpecies: '{{name}}（{{species}}）',
    noPets: '先にペットを追加またはインポートしてください。',
    showDetails: '列と形式を変更',
    hideDetails: '列と形式を隠す',
    columnFor: '「{{header}}」の列',
    columnExample: '例：「{{text}}」',
    columnMissing: '列を選ぶか、ファイルに列を追加してください。',
    automatic: '自動',
    dateOrder: '日付の順序',
    dateOrders: { dayFirst: '日が先', monthFirst: '月が先', yearFirst: '年が先' },
    decimalSeparator: '小数点の記号',
    decimalPoint: 'ピリオド（4.25）',
    decimalComma: 'カンマ（4,25）',
    unit: '体重の単位',
    encoding: '文字コード',
    encodingHint: '文字化けする場合は変更してください。',
    encodings: {
      'utf-8': 'Unicode（UTF-8）',
      'utf-16le': 'Unicode（UTF-16）',
      'windows-1252': '西欧（Windows）',
      macintosh: '西欧（Mac）',
      'windows-1250': '中欧',
      'windows-1251': 'キリル文字',
      'windows-1253': 'ギリシャ語',
      'windows-1254': 'トルコ語',
      shift_jis: '日本語（Shift_JIS）',
      gb18030: '簡体字中国語',
      big5: '繁体字中国語',
      'euc-kr': '韓国語',
    },
    differencePolicy: 'ファイルと異なる場合',
    differencePolicies: {
      keep: '保存済みの値を残す',
      update: 'ファイルの値を使う',
      add: '両方を残す',
    },
  },
  notices: {
    columnsDropped_other: '次の列はインポートされません：{{headers}}',
    keepColumns: 'メモとして残す',
    columnsKept_other: '次の列はメモとして残ります：{{headers}}',
    dropColumns: '除外する',
    petMissing_other: 'ペットの名前がない行が{{count}}行あります。',
    fillPetDown: '上の行のペットを使う',
    petFilled_other: '{{count}}行で、上の行のペットを使います。',
    omitRows: '該当する行を除外',
    cellsMoved_other: '読み取れないセルが{{count}}個あるため、その行のメモに残します。',
    partialRowsOmitted: '読み取れないセルがある行は除外されます。',
    keepPartialRows: 'セルをメモに残してインポート',
    sheetsSkipped_other:
      '次のシートは除外されます：{{names}}。インポートするには「シート」で選んでください。',
    mediaOnly:
      '表計算ファイルには写真と書類の一覧しかないため、インポートできません。取り戻すにはバックアップを復元してください。',
    currencyAdopted: '通貨はファイルに合わせて{{currency}}になります。',
    timeZoneAdopted: '時刻にはファイルのタイムゾーン（{{timeZone}}）を使います。',
    overLimit_other: '無料プランは{{max}}匹までのため、{{count}}匹が除外されます。',
    seePlans: 'プランを見る',
  },
  summary: {
    heading: '概要',
    nothingNew: '新しい記録なし',
    newItems: '新しいリスト項目',
    duplicates: '保存済みのため除外',
    differing: '異なる値で保存済み',
    leftOut: '除外',
    sampleHeading: '先頭の行の読み取り結果',
    born: '{{date}}生まれ',
    bornAbout: '{{date}}ごろ生まれ',
    nextDue: '次回予定：{{date}}',
    paidBack: '払い戻し {{amount}}',
    reviewHeading: '確認が必要な行',
    line: '{{number}}行目',
    sheetLine: '{{sheet}}の{{number}}行目',
    cellInNotes: 'メモに保存',
    differs: '相違あり',
    difference: '{{header}}：保存済みの値は{{saved}}、ファイルの値は{{file}}です。',
    addition: '{{header}}：保存済みの値はなく、ファイルの値は{{file}}です。',
  },
  questions: {
    table: '見出しからはシートの内容を判断できません。記録の種類を選んでください。',
    mapping: '{{header}}の列が見つかりません。列を選ぶか、ファイルに追加してください。',
    pet: 'このファイルにはペットの名前がありません。対象のペットを選んでください。',
    species:
      'このファイルには「動物の種類」の列がありません。すべてのペットに使う種類を選んでください。',
    type: 'このファイルには「種類」の列がありません。すべての行に使う種類を選んでください。',
    dayOrMonthFirst: '「{{text}}」などの日付で、日と月のどちらが先かを選んでください。',
    dayMonthOrYearFirst: '「{{text}}」などの日付で、日、月、年のどれが先かを選んでください。',
    decimalSeparator:
      '「{{text}}」は{{integer}}とも小数とも読めます。このファイルで使われている小数点の記号を選んでください。',
    unit: '体重{{amount}}に単位がありません。このファイルで使われている単位を選んでください。',
  },
  file: {
    empty: 'このファイルは空です。',
    nullCharacter:
      'このファイルにはヌル文字が含まれています。破損しているか、CSVファイルではありません。.xlsxまたはCSVで保存し直して、そのファイルを選んでください。',
    unknownFormat:
      'CSVファイルでもExcelブックでもありません。.xlsxまたはCSVで保存して、そのファイルを選んでください。',
    damaged:
      'このExcelブックは破損しているか不完全です。開いて保存し直し、そのファイルを選んでください。',
    encrypted:
      'このブックにはパスワードが設定されています。パスワードなしのコピーを保存して、そのファイルを選んでください。',
    xls: '.xlsまたは.xlsb形式のExcelファイルです。開いて.xlsxで保存し、そのファイルを選んでください。',
    ods: 'OpenDocumentファイル（.ods）です。開いて.xlsxで保存し、そのファイルを選んでください。',
    numbers:
      'Numbersのファイルです。NumbersでExcel形式に書き出して、そのファイルを選んでください。',
    backup:
      '表計算ファイルではなくバックアップです。「設定」の「バックアップと復元」から復元してください。',
    tooLarge: 'このファイルは{{max}} MBを超えています。小さいファイルに分割してください。',
    unpackedTooLarge:
      'このブックは展開すると{{max}} MBを超えます。小さいファイルに分割してください。',
    tooManyCells:
      'このブックの範囲は{{max}}セルを超えています。表から離れた不要なセルを削除するか、分割してください。',
    tooManyRows: 'このファイルは{{max}}行を超えています。小さいファイルに分割してください。',
  },
  row: {
    quoteInLine: '引用符（"）が足りないか位置が正しくないため、この行を読み取れません。',
    quoteInLines:
      '引用符（"）が足りないか位置が正しくないため、{{first}}〜{{last}}行目を読み取れません。',
    extraCells:
      'この行には列の数より多くの値があります。区切り文字を含む値は引用符で囲んでください。',
    undecodable:
      'この行に読み取れない文字があります。別の文字コードを選ぶか、入力し直してください。',
    petLimit:
      '無料プランは{{max}}匹までです。「{{name}}」を追加するにはサブスクリプションに登録してください。',
    leftOut: 'この行は、除外される「{{name}}」のものです。',
    unknownPet:
      '「{{name}}」に該当するペットが登録されていません。先にペットを追加またはインポートしてください。',
    ambiguousPet:
      '「{{name}}」という名前のペットが{{total}}匹います。名前を変更するか、このファイルの対象を選んでください。',
    unknownTreatment:
      'このペットには「{{name}}」という治療がありません。先にインポートしてください。',
    ambiguousTreatment:
      'このペットには「{{name}}」という治療が{{total}}件あり、どの治療の行か判断できません。',
  },
  cell: {
    empty: '空欄にはできません。',
    tooLong: '「{{text}}」はこの列には長すぎます。',
    notNumber: '「{{text}}」は数値ではありません。',
    notDate:
      '「{{text}}」は日付ではありません。年月日を確認するか、2020-05-27のように入力してください。',
    serialDate:
      '「{{text}}」は日付ではありません。表計算ソフトで列の表示形式を日付にして、保存し直してください。',
    futureDate: '未来の日付は指定できません。',
    dueTooEarly: '次回の予定は今回より後の日付にしてください。',
    hasOffset:
      '「{{text}}」にはタイムゾーンが含まれています。タイムゾーンなしの現地時刻を入力してください。',
    notTime: '「{{text}}」は時刻ではありません。8:30や20:30のように入力してください。',
    timeMissing: 'この日付には時刻が必要です。',
    endBeforeStart: '終了時刻を開始時刻より前にはできません。',
    notDuration:
      '「{{text}}」は時間の長さではありません。45秒、30分、1日のように入力してください。',
    notRepeat:
      '「{{text}}」ではなく、毎日、毎週、毎月、毎年、または「3か月ごと」のように入力してください。',
    timesMissing:
      '「時刻」の列に、8:00, 14:00, 20:00のように{{total}}回分の時刻をすべて入力してください。',
    notWeekdays: '「{{text}}」ではなく、「月, 水, 金」のように曜日を入力してください。',
    notBoolean: '「{{text}}」ではなく、「はい」か「いいえ」を入力してください。',
    notSex: '「{{text}}」ではなく、オス、メス、不明のいずれかを入力してください。',
    notChoice: '「{{text}}」はこの列では使えない値です。',
    notMassUnit: '「{{text}}」は単位ではありません。kg、g、lb、ozのいずれかを使ってください。',
    poundsAndOunces:
      '{{pounds}} lbと{{ounces}} ozは1つの体重として読み取れません。ポンドは整数、オンスは16未満にしてください。',
    weightRange:
      '体重は{{amount}} {{unit}}ではなく、0より大きく{{max}} {{unit}}以下にしてください。',
    rounded:
      '表計算ソフトがこの番号を「{{text}}」に短縮しています。列の表示形式を文字列にして、入力し直してください。',
  },
};
