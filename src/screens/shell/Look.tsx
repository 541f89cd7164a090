import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '@/core';
import { dressHost } from '@/design/host';
import { PALETTES, ThemeContext } from '@/design/theme';
import { createWords, WordsContext } from '@/i18n';
import { resolveLanguage } from '@/i18n/language';

const AS_THE_SYSTEM: Settings = { language: 'system', appearance: 'system' };

/** Gives everything inside its language and its colours. */
export function Look({
  settings = AS_THE_SYSTEM,
  children,
}: {
  settings?: Settings;
  children: ReactNode;
}) {
  const { appearance } = settings;
  const tags = useLocales().map(({ languageTag }) => languageTag);
  const { language, locale } = resolveLanguage(settings.language, tags);
  const words = useMemo(() => createWords(language, locale), [language, locale]);

  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = useMemo(() => ({ dark, colors: PALETTES[dark ? 'dark' : 'light'] }), [dark]);
  const ground = theme.colors.desk;
  useEffect(() => dressHost({ appearance, ground, language }), [appearance, ground, language]);

  return (
    <WordsContext value={words}>
      <ThemeContext value={theme}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </WordsContext>
  );
}
