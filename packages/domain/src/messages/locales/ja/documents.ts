export default {
  add: '書類を追加',
  attach: '書類を添付',
  attachedRecord: 'この記録に添付されています',
  chooseFile: 'ファイルを選択',
  deleted: '書類を削除しました',
  edit: '{{title}}を編集',
  emptyMessage: '検査結果、証明書、明細書をPDFや画像で保管できます。',
  emptyTitle: '書類はまだありません',
  limits: '{{maxMegabytes}} MBまでのPDFと、画像に対応しています。',
  noCamera: 'カメラの使用が許可されていません。ファイルや写真は選択できます。',
  noneChosen: 'ファイル未選択',
  notDownloaded:
    'このファイルはまだ端末にありません。オンラインでログインするとダウンロードできます。',
  notUploaded: 'このファイルはまだ届いていません。追加した端末が同期すると届きます。',
  openFailed: 'ファイルを開けませんでした。端末の空き容量を確認して、もう一度お試しください。',
  oversizedFile:
    '「{{name}}」は{{maxMegabytes}} MBを超えています。分割するか、サイズを小さくして保存してください。',
  pickFailed: 'ファイルを取得できませんでした。この端末にコピーしてから、選択し直してください。',
  remove: '書類{{number}}を削除',
  share: '{{title}}を共有',
  shareFailed: 'ファイルを共有できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  title: '書類のタイトル',
  numberedTitle: '書類{{number}}のタイトル',
  unreadableImage:
    '「{{name}}」はこの端末で開ける画像ではありません。JPEGまたはPNGを選択してください。',
  unsupportedFile:
    '「{{name}}」はPDFでも画像でもありません。PDFで保存してから、選択し直してください。',
  viewerUnavailable:
    'このファイルを表示できませんでした。「共有」から保存するか、ほかのアプリで開いてください。',
};
