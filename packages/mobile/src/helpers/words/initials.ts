// The one or two letters that stand for a person. A van keeps its last two digits, so that Van 1 and Van 12 differ.
export function initials(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  const last = others.at(-1) ?? '';
  const letterOf = ([letter = '']: string) => letter.toUpperCase();
  return (
    letterOf(first) + (/^\d+$/.test(last) ? last.slice(-2) : letterOf(last))
  );
}
