// Lets a long e-mail address or file name wrap at "@", "_" and any dot but the last, rather than in the middle of a word.
export const breakable = (name: string) =>
  name.replace(/[@_]|\.(?=.*\.)/g, '\u200B$&');
