// Tells a one-key shortcut from the browser's own, such as Ctrl + N.
type KeyPress = Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey' | 'altKey'>;

export const isBareKey = (
  { key, ctrlKey, metaKey, altKey }: KeyPress,
  wanted: string
) => key.toLowerCase() === wanted && !ctrlKey && !metaKey && !altKey;
