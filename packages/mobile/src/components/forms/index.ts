// Fields bound to a form, which a shared schema checks.
export { default as DateField } from './DateField';
export { default as FailureBanner } from './FailureBanner';
export { default as FieldFrame } from './FieldFrame';
export { default as FieldRow } from './FieldRow';
export { default as NumberField } from './NumberField';
export { default as PasswordField } from './PasswordField';
export { default as SelectField } from './SelectField';
export { default as SwitchField } from './SwitchField';
export { default as TextField } from './TextField';
export { default as TimeField } from './TimeField';
export { useField, type FieldProps } from './useField';
export { useZodForm } from './useZodForm';
