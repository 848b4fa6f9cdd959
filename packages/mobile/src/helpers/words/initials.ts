// The one or two letters that stand for a person.
export function initials(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map(([letter = '']) => letter.toUpperCase())
    .join('');
}
