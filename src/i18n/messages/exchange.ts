import { messages } from '../language';

export const exchange = messages({
  asPdf: ['Print or save as PDF', '인쇄 또는 PDF로 저장', '印刷またはPDFで保存', '列印或存成 PDF'],
  asMarkdown: [
    'Export as Markdown',
    '마크다운으로 내보내기',
    'Markdownで書き出す',
    '匯出為 Markdown',
  ],
  importKinds: [
    'Import takes a backup, a Day One export or Markdown.',
    '백업, Day One 내보내기 파일, 마크다운을 가져올 수 있습니다.',
    'バックアップ、Day Oneの書き出し、Markdownを読み込めます。',
    '可匯入備份、Day One 匯出檔或 Markdown。',
  ],
  contents: ['Contents', '차례', '目次', '目錄'],
  lockedPagesAsk: [
    'Locked pages would be readable in the file',
    '잠긴 페이지도 파일에서는 읽을 수 있게 됩니다',
    'ロックしたページもファイルでは読めるようになります',
    '已鎖定的頁面在檔案中將可被閱讀',
  ],
  leaveLockedOut: ['Leave them out', '빼고 내보내기', '含めない', '不包含'],
  includeLocked: [
    'Unlock and include them',
    '잠금을 풀고 포함하기',
    'ロックを解除して含める',
    '解鎖並包含',
  ],
  pagesLeftOut: [
    'Locked pages left out: {{count, number}}',
    '잠긴 페이지 {{count, number}}개는 뺐습니다.',
    'ロックされた{{count, number}}ページは含まれていません。',
    '未包含 {{count, number}} 個已鎖定的頁面。',
  ],
  tooLongToPrint: [
    'This book has too many photos to print at once. Print its pages, or export it as Markdown.',
    '사진이 너무 많아 한 번에 인쇄할 수 없습니다. 페이지별로 인쇄하거나 마크다운으로 내보내세요.',
    '写真が多すぎて一度に印刷できません。ページごとに印刷するか、Markdownで書き出してください。',
    '照片太多，無法一次列印。請逐頁列印，或匯出為 Markdown。',
  ],
  'zip-too-large': [
    'It holds more than 200,000 files or 64 GB.',
    '파일 200,000개 또는 64GB를 넘습니다.',
    '200,000ファイルまたは64GBを超えています。',
    '超過 200,000 個檔案或 64 GB。',
  ],
  'entry-unreadable': [
    '{{name}}: could not be read, or is too long.',
    '{{name}}: 읽을 수 없거나 너무 깁니다.',
    '{{name}}：読み取れないか、長すぎます。',
    '{{name}}：無法讀取或內容過長。',
  ],
  'text-absent': [
    '{{name}}: the export has no text for it.',
    '{{name}}: 파일에 본문이 없습니다.',
    '{{name}}：書き出しに本文がありません。',
    '{{name}}：匯出檔中沒有內文。',
  ],
  'file-absent': [
    '{{name}}: no such photo came with it.',
    '{{name}}: 함께 온 사진이 없습니다.',
    '{{name}}：その写真は含まれていません。',
    '{{name}}：沒有隨附這張照片。',
  ],
  'not-an-image': [
    '{{name}}: not an image that this device can read.',
    '{{name}}: 이 기기에서 읽을 수 있는 이미지가 아닙니다.',
    '{{name}}：この端末で読める画像ではありません。',
    '{{name}}：不是這部裝置可讀取的圖片。',
  ],
  'file-left-out': [
    '{{name}}: left out, since no page uses it.',
    '{{name}}: 쓰는 페이지가 없어 뺐습니다.',
    '{{name}}：どのページにも使われていないため除きました。',
    '{{name}}：沒有頁面使用，已略過。',
  ],
  'file-not-utf8': [
    '{{name}}: left out, since it is not saved as UTF-8.',
    '{{name}}: UTF-8이 아니어서 뺐습니다.',
    '{{name}}：UTF-8ではないため除きました。',
    '{{name}}：不是 UTF-8，已略過。',
  ],
  'name-not-utf8': [
    '{{name}}: its name is not UTF-8.',
    '{{name}}: 이름이 UTF-8이 아닙니다.',
    '{{name}}：名前がUTF-8ではありません。',
    '{{name}}：名稱不是 UTF-8。',
  ],
  'date-unclear': [
    '{{name}}: its date is missing or unclear. Please check it.',
    '{{name}}: 날짜가 없거나 분명하지 않습니다. 확인해 주세요.',
    '{{name}}：日付がないか不明確です。確認してください。',
    '{{name}}：日期缺漏或不明確，請確認。',
  ],
});
