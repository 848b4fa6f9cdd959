// ESLint rules that keep every message translatable.
import { parse } from '@formatjs/icu-messageformat-parser';

export const TRANSLATORS = ['t', 'withError'];

const namesIn = elements =>
  elements.flatMap(({ type, value, options = {} }) =>
    type === 0 || value === undefined
      ? []
      : [value, ...Object.values(options).flatMap(one => namesIn(one.value))]
  );

/** The values that a message needs, in order of name. Throws if it is not ICU MessageFormat. */
export const valueNames = message =>
  [...new Set(namesIn(parse(message, { ignoreTag: true })))].sort();

// A capitalised word that is no identifier or header, two words in a row, or a word beside a value.
const READS_AS_WORDS =
  /(^|[\s(“‘])\p{Lu}\p{Ll}+(?![\p{L}\d_/]|-\p{Lu}|\.\w)|\p{Ll}{2,},? \p{Ll}{2,}|\{\} \p{Ll}{2,}|\p{Ll}{2,} \{\}/u;

// What these are given is for programs, or for whoever runs the server.
const UNTRANSLATED_CALLS =
  /^((Type|Range|Setup|Extract)?Error|require|noteFault|faultNoted|sql(\.\w+)?|console\.\w+|(.*\.)?log(\.\w+|\[level\])|(.*\.)?(navigate|popTo|describe|meta|query|for|setHeader|removeHeader|redirect)|(request|response)\.(get|set|vary))$/s;
const UNTRANSLATED_NAMES =
  /^(summary|screen|initialRouteName|key|testID|fontFamily|boxShadow|d|viewBox|preserveAspectRatio|transform|[aA]uthorization)$/;
const NEVER_SHOWN =
  /^(Import\w+|Export(All|Named)Declaration|TSLiteralType|TSImportType|TaggedTemplateExpression|SwitchCase|ExpressionStatement)$/;
const PASSES_TEXT_ON =
  /^((Conditional|Logical|Array|Object|TSAs|TSSatisfies)Expression|TemplateLiteral|Property|JSXExpressionContainer)$/;

function isForPeople(node, source) {
  const { parent } = node;
  const name = (parent.key ?? parent.name)?.name ?? '';
  if (NEVER_SHOWN.test(parent.type) || UNTRANSLATED_NAMES.test(name))
    return false;
  // A route's name.
  if (name === 'name' && parent.parent.name?.property?.name === 'Screen')
    return false;
  if (parent.key === node || /^[=!]==?$/.test(parent.operator ?? ''))
    return false;
  if (parent.callee)
    return !UNTRANSLATED_CALLS.test(source.getText(parent.callee));
  return PASSES_TEXT_ON.test(parent.type) ? isForPeople(parent, source) : true;
}

const isMessage = node =>
  (TRANSLATORS.includes(node.parent.callee?.name) &&
    node.parent.arguments[0] === node) ||
  node.parent.key?.name === 'context';

const untranslated = {
  meta: { messages: { found: 'Pass this text through t().' } },
  create(context) {
    function check(node, text) {
      if (
        READS_AS_WORDS.test(text) &&
        !isMessage(node) &&
        isForPeople(node, context.sourceCode)
      )
        context.report({ node, messageId: 'found' });
    }
    return {
      Literal: node =>
        typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: node =>
        check(node, node.quasis.map(({ value }) => value.cooked).join('{}')),
      JSXText: node =>
        /\p{L}{2}/u.test(node.value) &&
        context.report({ node, messageId: 'found' }),
    };
  },
};

function faultOf({ arguments: [message, values] }) {
  if (typeof message?.value !== 'string')
    return 'Write the message here as one plain string, so that it can be collected.';
  if (values && values.type !== 'ObjectExpression')
    return 'Name the values here, in an object.';
  const given = (values?.properties ?? [])
    .map(({ key }) => key?.name)
    .filter(name => name !== 'context');
  try {
    const needed = valueNames(message.value);
    if (String(needed) !== String(given.sort()))
      return `This message takes exactly these values: ${needed.join(', ') || 'none'}.`;
  } catch (error) {
    return `This is not ICU MessageFormat: ${error.message}.`;
  }
}

const wellFormed = {
  create: context => ({
    CallExpression(node) {
      const message = TRANSLATORS.includes(node.callee.name) && faultOf(node);
      if (message) context.report({ node, message });
    },
    'CallExpression[callee.name=/^(t|format[A-Z]\\w*)$/]:not(:function *)':
      node =>
        context.report({
          node,
          message:
            'No locale is known while modules load. Call this in a function.',
        }),
  }),
};

export default { rules: { untranslated, 'well-formed': wellFormed } };
