// React Native's Modal as its source behaves. The preset's own mock vanishes at once, and never calls `onDismiss`.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

const DISMISSAL_MS = 20;

/** On iOS a modal stays until the system has dismissed it. Only then, and only there, is `onDismiss` called. */
export default function PhoneModal({
  visible = true,
  onDismiss,
  children,
}: ModalProps) {
  const [presented, setPresented] = useState(visible);
  const handleDismissed = useEffectEvent(() => {
    setPresented(false);
    onDismiss?.();
  });
  const ios = Platform.OS === 'ios';
  useEffect(() => {
    if (visible || !ios) return setPresented(visible);
    const timer = setTimeout(() => handleDismissed(), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [ios, visible]);
  return (visible || (ios && presented)) && <View>{children}</View>;
}
