// Fields bound to a form, which a shared schema checks.
export { default as FailureBanner } from './FailureBanner';
export { default as FieldFrame } from './FieldFrame';
export { default as FieldRow } from './FieldRow';
export { default as FoldedSection } from './FoldedSection';
export { default as FormSection } from './FormSection';
export { default as MoneyField } from './MoneyField';
export { default as NumberField } from './NumberField';
export { default as PasswordField } from './PasswordField';
export { DateField, TimeField } from './PickerField';
export { default as SaveSheet } from './SaveSheet';
export { default as SelectField } from './SelectField';
export { default as SwitchField } from './SwitchField';
export { default as TextField } from './TextField';
export { useField, type FieldProps } from './useField';
export { useZodForm } from './useZodForm';
