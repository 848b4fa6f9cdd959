// Lets a long e-mail address wrap at its "@" and at any dot but the last, rather than in the middle of a name.
export const breakable = (email: string) =>
  email.replace(/@|\.(?=.*\.)/g, '\u200B$&');
