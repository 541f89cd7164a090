import { Fragment } from 'react';
import { View, type TextStyle, type ViewProps } from 'react-native';
import { SERIF_STACK } from './webFonts';

// A browser resizes the page for its keyboard by itself.
export const KeyboardProvider = Fragment;
export const KeyboardAvoidingView = ({ style, children, pointerEvents }: ViewProps) => (
  <View style={style} pointerEvents={pointerEvents}>
    {children}
  </View>
);

export const serif: TextStyle = { fontFamily: SERIF_STACK, fontWeight: '600' };
export const useFontsSettled = () => true;

export function dressHost(look: { appearance: string; ground: string; language: string }) {
  const { style } = document.documentElement;
  style.colorScheme = look.appearance === 'system' ? '' : look.appearance;
  style.wordBreak = look.language === 'ko' ? 'keep-all' : '';
  document.documentElement.lang = look.language;
}

export function onDismissKey(dismiss: () => void): () => void {
  const listen = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.isComposing) dismiss();
  };
  document.addEventListener('keydown', listen, true);
  return () => document.removeEventListener('keydown', listen, true);
}

export function takeFocus(): () => void {
  const focused = document.activeElement as HTMLElement | null;
  // It can take focus again only once the sheet has gone, and not if another has come.
  return () =>
    requestAnimationFrame(() => document.activeElement === document.body && focused?.focus());
}

export function focusInside(view: unknown): void {
  const element = view as HTMLElement | null;
  if (element && !element.contains(document.activeElement)) element.focus();
}

export const outOfReach = (hidden: boolean) =>
  ({ inert: hidden, 'aria-hidden': hidden }) as ViewProps;

export const keepsFocus = { onMouseDown: (event: Event) => event.preventDefault() } as ViewProps;
