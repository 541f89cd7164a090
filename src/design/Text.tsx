import { Text as NativeText, type TextProps } from 'react-native';
import { useWords } from '@/i18n';
import { serif } from './host';
import { TYPE, useColors, type Tone, type Variant } from './theme';

const FACES = { serif, semibold: { fontWeight: '600' }, regular: {} } as const;

export interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props) {
  const { size, lines, face } = TYPE[variant];
  const lineHeight = lines[useWords().language === 'en' ? 0 : 1];
  const base = { fontSize: size, lineHeight, color: useColors()[tone] };
  const level = props.role === 'heading' && { 'aria-level': variant === 'screenTitle' ? 1 : 2 };
  return (
    <NativeText
      {...level}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[FACES[face], base, style]}
    />
  );
}
