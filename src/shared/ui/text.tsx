import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { palette, typeScale, type Tone } from '@/shared/theme';

const VARIANTS: Record<keyof typeof typeScale, string> = {
  hero: 'font-heavy text-hero',
  title: 'font-heavy text-title tracking-[-0.6px]',
  heading: 'font-heavy text-heading tracking-[-0.3px]',
  section: 'font-strong text-section',
  body: 'text-body',
  secondary: 'text-secondary',
  label: 'font-strong text-label uppercase tracking-[1px]',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  /** For body and secondary text; the other variants have their own weight. */
  strong?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', strong, tone, className = '', style, ...rest } = props;
  const plain = variant === 'body' || variant === 'secondary';
  const weight = plain ? (strong ? 'font-strong' : 'font-regular') : '';
  const color = palette[tone ?? (variant === 'label' ? 'soft' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant][2]}
      className={`${VARIANTS[variant]} ${weight} ${className}`}
      style={[{ color }, style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="label" {...props} />;
}
