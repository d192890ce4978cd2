import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClearOfKeyboard } from '@/shared/platform/keyboard';
import { measures, motion, palette, radii } from '@/shared/theme';
import { Button } from './button';
import { Layer } from './layer';
import { COLUMN } from './screen';
import { Heading } from './text';

/** Closes the sheet, and runs `next` once it has gone. */
export type CloseSheet = (next?: () => void) => void;

interface SheetProps {
  title: string;
  closeLabel?: 'Done' | 'Cancel';
  /** The sheet is open while it is mounted: unmount it here. */
  onClosed: () => void;
  children: (close: CloseSheet) => ReactNode;
}

const ground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View
    style={[
      style,
      {
        backgroundColor: palette.card,
        borderColor: palette.line,
        borderWidth: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      },
    ]}
  />
);

export function Grabber(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-raised" />;
}

export function Sheet({
  title,
  closeLabel = 'Done',
  onClosed,
  children,
}: SheetProps): ReactElement {
  const [closing, setClosing] = useState<{ next?: () => void } | null>(null);
  const close: CloseSheet = (next) => setClosing((first) => first ?? { next });
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Layer
      label={title}
      open={!closing}
      onRequestClose={() => close()}
      onClosed={() => {
        onClosed();
        closing?.next?.();
      }}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        {/* Not a control: keyboards and screen readers close the sheet with its button. */}
        <View
          className="absolute inset-0 bg-page/70"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => close()}
        />
        <ClearOfKeyboard behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
          <View pointerEvents="box-none" className={`flex-1 ${COLUMN}`}>
            <BottomSheet
              enablePanDownToClose
              // Over-drag hides padding below the screen, which a browser scrolls to on focus.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={top}
              maxDynamicContentSize={height * 0.85}
              animationConfigs={{ duration: motion.fadeMs }}
              backgroundComponent={ground}
              handleComponent={Grabber}
              onClose={() => close()}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottom + measures.gutter }}
              >
                <View className="flex-row items-center gap-3 pb-1 pl-gutter pr-3">
                  <Heading variant="section" numberOfLines={2} className="flex-1">
                    {title}
                  </Heading>
                  <Button kind="link" label={closeLabel} onPress={() => close()} />
                </View>
                {children(close)}
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </ClearOfKeyboard>
      </GestureHandlerRootView>
    </Layer>
  );
}
