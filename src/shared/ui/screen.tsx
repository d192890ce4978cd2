import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/shared/navigation';
import { coverScreen } from '@/shared/platform/control-props';
import { FormScroll } from '@/shared/platform/keyboard';
import { measures } from '@/shared/theme';
import { IconButton } from './button';
import { Heading, Text } from './text';

/** Wraps a whole screen, and takes it out of reach while another is in front. */
export function Stage({ children }: PropsWithChildren): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null);
  const focused = useIsFocused();
  useEffect(() => (focused ? undefined : coverScreen(view.current)), [focused]);
  return (
    <View ref={view} className="flex-1">
      {children}
    </View>
  );
}

export const COLUMN = 'w-full max-w-column self-center';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shows Back, for a screen that is pushed over the tabs. */
  back?: boolean;
  /** Stands to the right of the title. */
  aside?: ReactNode;
}

export function Screen({ title, subtitle, back, aside, children }: ScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={`flex-1 ${COLUMN}`}>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-gutter py-3">
          {back && (
            <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
          )}
          <View className={subtitle === undefined ? 'max-w-full grow' : 'flex-1'}>
            <Heading level={1} variant={back ? 'heading' : 'title'}>
              {title}
            </Heading>
            {subtitle !== undefined && (
              <Text variant="secondary" tone="soft">
                {subtitle}
              </Text>
            )}
          </View>
          {aside}
        </View>
        {children}
      </View>
    </View>
  );
}

/** Padding for scrolling content, so that its end clears the centre button or the home bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: measures.gutter,
    paddingBottom: Math.max(bottom, measures.rise) + measures.gutter,
  };
}

export function ScrollingBody({ children }: PropsWithChildren): ReactElement {
  const padding = useContentPadding();
  return (
    <FormScroll tabIndex={0} contentContainerStyle={{ ...padding, gap: 10 }}>
      {children}
    </FormScroll>
  );
}
