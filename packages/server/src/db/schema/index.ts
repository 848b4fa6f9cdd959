// Every table.
export * from './accounts';
export * from './addresses';
export * from './areas';
export * from './clients';
export * from './files';
export * from './idempotency';
export * from './imports';
export * from './locations';
export * from './mails';
export * from './organisations';
export * from './plans';
export * from './progress';
export * from './ratings';
export * from './routes';
export * from './tasks';
export * from './tracking';
export * from './visits';
