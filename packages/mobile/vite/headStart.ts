// Has the page run web/headStart.ts before the app arrives, and lists for it the files of each home screen.
import type { HtmlTagDescriptor, Plugin, Rolldown } from 'vite';

/** The chunk that holds the module, and all that it imports, however indirectly. */
function filesOf(module: string, chunks: Rolldown.OutputChunk[]) {
  const first = chunks.find(({ moduleIds }) =>
    moduleIds.some(id => id.endsWith(module))
  );
  if (!first) throw new Error(`No chunk holds ${module}.`);
  const files = new Set([first.fileName]);
  for (const file of files)
    chunks
      .find(({ fileName }) => fileName === file)
      ?.imports.forEach(imported => files.add(imported));
  return [...files];
}

function tagsFor(chunks: Rolldown.OutputChunk[]): HtmlTagDescriptor[] {
  const inPage = filesOf('/web/main.tsx', chunks);
  const Dispatcher = filesOf('/DispatcherNavigator.tsx', chunks);
  const Driver = filesOf('/DriverNavigator.tsx', chunks);
  // What both roles need can travel while someone signs in.
  const SignIn = new Set([
    ...filesOf('/SignInScreen.tsx', chunks),
    ...Driver.filter(file => Dispatcher.includes(file)),
  ]);
  const lists = Object.entries({ SignIn, Dispatcher, Driver }).map(
    ([id, files]) => ({
      tag: 'template',
      attrs: { id },
      injectTo: 'head' as const,
      children: [...files]
        .filter(file => !inPage.includes(file))
        .map(file => ({
          tag: 'link',
          attrs: {
            rel: 'modulepreload',
            crossorigin: true,
            fetchpriority: 'low',
            href: `/${file}`,
          },
        })),
    })
  );
  const script = chunks.find(({ facadeModuleId }) =>
    facadeModuleId?.endsWith('/headStart.ts')
  )!;
  const attrs = {
    type: 'module',
    async: true,
    crossorigin: true,
    src: `/${script.fileName}`,
  };
  return [...lists, { tag: 'script', attrs, injectTo: 'head-prepend' }];
}

export const headStart = (): Plugin => ({
  name: 'head-start',
  apply: 'build',
  config: ({ root }) => ({
    build: {
      rolldownOptions: {
        input: {
          index: `${root}/index.html`,
          headStart: `${root}/headStart.ts`,
        },
      },
    },
  }),
  transformIndexHtml: (_, { bundle = {} }) =>
    tagsFor(Object.values(bundle).filter(file => file.type === 'chunk')),
});
