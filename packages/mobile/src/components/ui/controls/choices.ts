// The shapes in which screens describe choices and actions to the kit.
import type { ReactNode } from 'react';
import type { IconShape } from '../content/AppIcon';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconShape;
  /** Such as an avatar, where the options are listed. */
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface UiAction {
  label: string;
  onPress: () => unknown;
  icon?: IconShape;
}
