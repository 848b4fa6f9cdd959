// Every table.
export * from './accounts';
export * from './areas';
export * from './locations';
export * from './organisations';
