import type { ReactElement } from 'react';
import type { Tone } from '@/shared/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch, type TouchProps } from './touch';

const KINDS = {
  primary: { frame: 'min-h-field rounded-row bg-accent px-3', tone: 'page' },
  plain: { frame: 'min-h-field rounded-row border border-raised bg-field px-3', tone: 'ink' },
  danger: { frame: 'min-h-field rounded-row bg-danger px-3', tone: 'page' },
  pill: { frame: 'rounded-card border border-line bg-field px-4', tone: 'ink' },
  link: { frame: 'rounded-tile px-2', tone: 'accent' },
} as const;

interface ButtonProps extends TouchProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  tone?: Tone;
}

export function Button(props: ButtonProps): ReactElement {
  const { kind = 'primary', icon, tone, className = '', ...rest } = props;
  const ink = tone ?? KINDS[kind].tone;
  return (
    <Touch
      className={`flex-row items-center justify-center gap-2 py-1.5 ${KINDS[kind].frame} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} tone={ink} />}
      <Text
        strong
        variant={kind === 'pill' ? 'secondary' : 'body'}
        tone={ink}
        className="shrink text-center"
      >
        {rest.label}
      </Text>
    </Touch>
  );
}

const FRAMES = {
  round: 'rounded-full border border-line bg-field',
  square: 'h-field w-field rounded-row border border-line bg-field',
  bare: 'rounded-full',
} as const;

interface IconButtonProps extends TouchProps {
  icon: IconName;
  frame?: keyof typeof FRAMES;
  tone?: Tone;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, frame = 'round', tone, className = '', ...rest } = props;
  return (
    <Touch className={`items-center justify-center ${FRAMES[frame]} ${className}`} {...rest}>
      <Icon name={icon} tone={tone} size={20} />
    </Touch>
  );
}
