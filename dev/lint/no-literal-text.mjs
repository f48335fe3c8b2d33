/** Two letters in a row, which a symbol or a separator does not have. */
const WORD_PATTERN = /\p{L}{2}/u;
/** A capitalized word or two words in a row, which a code, a key or a path does not have. */
const PROSE_PATTERN = /(^|[\s“(])[A-Z][a-z’]+([\s,:!?…]|\.?$|\.\s)|(^|\s)[a-z’]{2,} [a-z’]{2,}/;
/** In a template, one word beside a value is a phrase too, as in `${count} days`. */
const PHRASE_PATTERN = /\0 [a-z]{2,}($|[\s.,)])|(^|[\s(])[a-z]{2,} \0/;
const SQL_PATTERN = /\b(SELECT|INSERT|UPDATE|DELETE|CREATE|WHERE|FROM|SET|LISTEN|AS)\b/;
const HEADER_PATTERN = /^Bearer /;
const CSS_PATTERN = /[a-z-]+:[^:;]+;|sans-serif|\dpx/;

/** The properties and attributes whose value a user sees or hears. */
const TEXT_PROPERTY_PATTERN =
  /^(alt|aria-label|body|description|hint|label|message|placeholder|subject|subtitle|suffix|title)$|(Hint|Label|Message|Title)$/;
/** The calls and errors whose text only programmers and operators read. */
const TECHNICAL_CALLEE_PATTERN = /^(console|RegExp)\b|\b(log|logger)\??\.|Error$/;
const TRANSPARENT_TYPES = ['ConditionalExpression', 'JSXExpressionContainer', 'LogicalExpression'];

/** Rejects text that a user can see outside the message catalogs. It needs type information. */
export const noLiteralText = {
  meta: {
    type: 'problem',
    messages: { literalText: 'Move "{{text}}" to the message catalogs.' },
  },
  create(context) {
    const { sourceCode } = context;
    const { program, esTreeNodeToTSNodeMap } = sourceCode.parserServices;

    function isDisplayed({ parent }) {
      if (TRANSPARENT_TYPES.includes(parent.type)) return isDisplayed(parent);
      if (parent.type === 'JSXElement' || parent.type === 'JSXFragment') return true;
      const name = parent.type === 'JSXAttribute' ? parent.name.name : parent.key?.name;
      return TEXT_PROPERTY_PATTERN.test(name);
    }

    function isTechnical(node) {
      if (node.parent.key === node || node.parent.source === node) return true;
      if (/^([!=]==|in)$/.test(node.parent.operator) || node.parent.type === 'SwitchCase')
        return true;
      return sourceCode
        .getAncestors(node)
        .some(
          ({ type, callee }) =>
            type === 'TSLiteralType' ||
            (callee && TECHNICAL_CALLEE_PATTERN.test(sourceCode.getText(callee))),
        );
    }

    /** Whether the string is one of a union of codes, such as the name of a default list item. */
    function isCode(node) {
      const type = program.getTypeChecker().getContextualType(esTreeNodeToTSNodeMap.get(node));
      return type?.isUnion() && type.types.some(({ value }) => value === node.value);
    }

    function checkText(node, source) {
      if ([CSS_PATTERN, HEADER_PATTERN, SQL_PATTERN].some((pattern) => pattern.test(source)))
        return;
      const text = source.replace(/<[^>]*>/g, '\n');
      const isText = isDisplayed(node)
        ? WORD_PATTERN.test(text.replace(/^\w+(\.[\w\0]+)+$/, ''))
        : PROSE_PATTERN.test(text) || PHRASE_PATTERN.test(text);
      if (!isText || isTechnical(node) || (node.type === 'Literal' && isCode(node))) return;
      const excerpt = text.replaceAll('\0', '…').trim().slice(0, 40);
      context.report({ node, messageId: 'literalText', data: { text: excerpt } });
    }

    return {
      JSXText: (node) => checkText(node, node.value),
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      // U+0000 stands for each substitution.
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.cooked).join('\0')),
    };
  },
};
