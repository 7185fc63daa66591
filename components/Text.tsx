import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: 'text-[34px] font-extrabold leading-[40px] tracking-[-0.8px]',
  title: 'text-[20px] font-bold leading-[26px]',
  row: 'text-[17px] font-medium leading-[22px]',
  strong: 'text-[15px] font-semibold leading-[20px]',
  body: 'text-[15px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  label: 'text-[13px] font-semibold leading-[18px]',
  tiny: 'text-[11px] leading-[14px] tracking-[-0.2px]',
  slug: 'font-slug text-[15px] leading-[20px]',
  script: 'font-script text-[13px] leading-[18px]',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  accent: 'text-accent',
  danger: 'text-danger',
  caution: 'text-caution',
};
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className = '', ...props }: Props): ReactElement {
  const usualTone = variant === 'caption' || variant === 'label' ? 'quiet' : 'ink';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${VARIANTS[variant]} ${TONES[tone ?? usualTone]} ${className}`}
      {...props}
    />
  );
}
