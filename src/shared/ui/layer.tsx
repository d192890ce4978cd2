import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Modal, Platform } from 'react-native';

interface LayerProps extends PropsWithChildren {
  label: string;
  open: boolean;
  /** Android's back button or the Escape key. */
  onRequestClose: () => void;
  onShown?: () => void;
  /** It has left the screen. iOS can show or close nothing else until then. */
  onClosed?: () => void;
}

/** A native modal, which keeps touch, keyboard and screen reader inside it. */
export function Layer(props: LayerProps): ReactElement {
  const { label, open, onRequestClose, onShown, onClosed, children } = props;
  const wasOpen = useRef(false);
  const closed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    // Android closes at once and never calls onDismiss.
    if (Platform.OS === 'android' && wasOpen.current && !open) closed();
    wasOpen.current = open;
  }, [open]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={open}
      onRequestClose={onRequestClose}
      onShow={onShown}
      onDismiss={onClosed}
    >
      {children}
    </Modal>
  );
}
