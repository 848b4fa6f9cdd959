// The line that names whom to ask for. A name may also be a town's or a street's, so it is kept out of the search.

const CARE_OF =
  /(?<![\p{L}\d])(?:c\/o|℅|care of|attn|attention|fao|z\. ?hdn?|zu händen|chez|à l['’]attention de|a\/c|a la atención de)(?!\p{L})[^,\d]*?(?=,|$| \d+\p{L}? \p{L})/iu;

/** Undefined without such a line, or without a numbered address beside it: "Chez Marie, Lyon" is a place. */
export function splitCareOf(text: string) {
  const line = CARE_OF.exec(text)?.[0];
  const address = line && text.replace(line, '').replace(/^[ ,]+/, '');
  return address && /\d/.test(address) ? { line, address } : undefined;
}
