// Native views that have no drawing here, reduced to the events that the app relies on.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

function Modal({ visible, onShow, onDismiss, children, ...props }) {
  const wasVisible = useRef(false);
  const changed = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (wasVisible.current && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  useEffect(() => changed(), [visible]);
  return visible ? (
    <View testID="modal" {...props}>
      {children}
    </View>
  ) : null;
}

function Image({ onError, ...props }) {
  const { uri } = props.source;
  const failed = useEffectEvent(onError);
  useEffect(() => {
    if (!existsSync(fileURLToPath(uri))) failed();
  }, [uri]);
  return <View {...props} />;
}

export const modal = { __esModule: true, default: Modal };
export const expoImage = { Image };

/** The Android date and time dialogs that are waiting for an answer. */
export const androidDialogs = [];

export const dateTimePicker = {
  __esModule: true,
  default: (props) => <View {...props} />,
  DateTimePickerAndroid: { open: (options) => androidDialogs.push(options) },
};
