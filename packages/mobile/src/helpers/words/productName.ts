// The product's name.
// eslint-disable-next-line words/untranslated -- It is the same in every language.
export const PRODUCT_NAME = 'Vanward';
