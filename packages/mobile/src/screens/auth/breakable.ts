// Lets a long e-mail address wrap at its "@" and dots, rather than in the middle of a name.
export const breakable = (email: string) => email.replace(/[@.]/g, '\u200B$&');
