// Takes commands from the manual, so that what is tested is what people are told to type.
import { readFileSync } from 'node:fs';
import { inProject } from '../../support/release';

/** Every block in that language under a heading, as one script. */
export function commandsIn(page: string, heading: string, language = 'sh') {
  const sections = readFileSync(inProject(`docs/${page}.md`), 'utf8').split(
    /^##+ /m
  );
  const section = sections.find(text => text.startsWith(`${heading}\n`)) ?? '';
  const blocks = [
    ...section.matchAll(new RegExp('```' + language + '\n(.*?)```', 'gs')),
  ].map(([, block]) => block);
  if (blocks.length === 0)
    throw new Error(`docs/${page}.md has no commands under "${heading}"`);
  return blocks.join('');
}
