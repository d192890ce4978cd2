import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './text';

export const CARD_FRAME = 'rounded-card border border-line bg-card';
export const ROW_FRAME = 'rounded-row border border-line bg-card';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_FRAME} ${className}`} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="mx-3.5 h-px bg-line" />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
