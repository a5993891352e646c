import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

const VARIANTS = {
  giant: 'font-heavy text-[96px] leading-[120px]',
  hero: 'font-heavy text-2xl',
  title: 'font-heavy text-xl',
  heading: 'font-strong text-[1.0625rem] leading-[1.375rem]',
  strong: 'font-strong text-base',
  body: 'font-plain text-base',
  label: 'font-strong text-sm',
  small: 'font-plain text-sm',
  caption: 'font-strong text-xs',
};

const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  action: 'text-action',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  surface: 'text-surface',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** For type that must grow little with large text, as in a header, where it would push the rest out of sight. */
  size?: number;
}

export function Text({ variant = 'body', tone = 'ink', size, className = '', ...props }: Props): ReactNode {
  return (
    <PlainText
      className={`min-w-0 max-w-full ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...(size && {
        style: { fontSize: size, lineHeight: Math.round(size * 1.3) },
        maxFontSizeMultiplier: 1.2,
      })}
      {...props}
    />
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="secondary" className="px-4 pb-2 pt-5">
      {children}
    </Text>
  );
}
