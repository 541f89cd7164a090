/** The order in which each message lists its translations. */
export const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Only English has a singular, so a `_one` message has one text. */
export type Messages<T> = {
  [Key in keyof T]: Key extends `${string}_one` ? [string] : [string, string, string, string];
};

export const messages = <T extends Messages<T>>(area: T) => area;

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hant': '繁體中文',
};

/** The language to show, and the locale for dates: the device's own where it is of that language. */
export function resolveLanguage(setting: Language | 'system', deviceTags: string[]) {
  const spoken = deviceTags.map((tag) => ({ locale: tag, language: languageOfTag(tag) }));
  const wanted = setting === 'system' ? spoken.find((one) => one.language)?.language : setting;
  const language = wanted ?? 'en';
  return { language, locale: spoken.find((one) => one.language === language)?.locale ?? language };
}

function languageOfTag(tag: string): Language | undefined {
  if (/^(zh|yue)-(Hant|TW|HK|MO)\b/i.test(tag)) return 'zh-Hant';
  return LANGUAGES.find((language) => language === tag.split('-')[0]);
}

/** The language whose letter forms and line breaking suit a text that may be in any. */
export function languageOfText(text: string, fallback: Language): Language {
  if (/[\u3041-\u30FF]/.test(text)) return 'ja';
  if (/[\uAC00-\uD7A3]/.test(text)) return 'ko';
  return fallback === 'en' && /[\u4E00-\u9FFF]/.test(text) ? 'zh-Hant' : fallback;
}
