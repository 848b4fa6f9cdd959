// What react-native-web adds to React Native's props. A phone ignores them.
import 'react-native';

declare module 'react-native' {
  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }

  interface AccessibilityProps {
    'aria-activedescendant'?: string;
    'aria-controls'?: string;
    'aria-current'?: 'page';
    'aria-describedby'?: string;
    'aria-haspopup'?: 'dialog' | 'listbox' | 'menu';
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    'aria-sort'?: 'ascending' | 'descending';
    dataSet?: Record<string, string | boolean | undefined>;
  }

  interface ViewStyle {
    scrollPaddingTop?: number;
    overflowX?: 'auto';
    touchAction?: 'none';
  }

  interface ViewProps {
    inert?: boolean;
    onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onWheel?: (event: React.WheelEvent) => void;
    onKeyDown?: (event: React.KeyboardEvent) => void;
    onKeyDownCapture?: (event: React.KeyboardEvent) => void;
  }
}
