import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { TabRoutes } from '@/shared/navigation';
import { measures } from '@/shared/theme';
import { COLUMN, Glider, Icon, Text, Touch, type IconName } from '@/shared/ui';

export const TABS: Record<keyof TabRoutes, { label: string; icon: IconName }> = {
  Today: { label: 'Today', icon: 'sunny' },
  Journal: { label: 'Journal', icon: 'book' },
  FollowThrough: { label: 'Follow-through', icon: 'checkmark-done-circle' },
  Progress: { label: 'Progress', icon: 'stats-chart' },
};

export function TabDock({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [places, setPlaces] = useState<Record<number, LayoutRectangle>>({});
  const place = places[state.index];
  // Half the bar has to hold "Follow-through" and "Progress", so these labels cannot grow.
  const fontSize = useWindowDimensions().width < 360 ? 9.5 : 11;

  const tabs = state.routes.map((route, index) => {
    const { label, icon } = TABS[route.name as keyof TabRoutes];
    const selected = index === state.index;
    const tone = selected ? 'accent' : 'soft';
    const press = (): void => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!selected) navigation.navigate(route.name);
    };
    return (
      <Touch
        key={route.key}
        haptic
        role="tab"
        label={label}
        aria-selected={selected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        className="items-center justify-center gap-1"
        style={{
          flexBasis: 0,
          flexGrow: { 2: 1.23, 3: 0.77 }[index] ?? 1,
          marginLeft: index === 2 ? measures.orb : 0,
        }}
        onPress={press}
        onLayout={({ nativeEvent: { layout } }) =>
          setPlaces((known) => ({ ...known, [index]: layout }))
        }
      >
        <Icon name={icon} tone={tone} size={22} />
        <Text
          strong
          tone={tone}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 14 }}
        >
          {label}
        </Text>
      </Touch>
    );
  });

  // The button's rise lies inside this view, since Android ignores touches outside a parent.
  return (
    <View pointerEvents="box-none" className="-mt-rise pt-rise">
      <View className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className={`h-dock flex-row ${COLUMN}`}>
          {place && (
            <Glider x={place.x} width={place.width}>
              <View className="h-[3px] w-8 self-center rounded-full bg-accent" />
            </Glider>
          )}
          {tabs}
        </View>
      </View>
      <Touch
        haptic
        label="Log item"
        className="absolute top-0 h-orb w-orb items-center justify-center self-center rounded-full bg-accent"
        onPress={() => navigation.navigate('Log')}
      >
        <Icon name="add" tone="page" size={32} />
      </Touch>
    </View>
  );
}
