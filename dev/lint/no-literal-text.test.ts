import { RuleTester } from 'eslint';
import typescript from 'typescript-eslint';
import { describe, it } from 'vitest';

import { noLiteralText } from './no-literal-text.mjs';

Object.assign(RuleTester, { describe, it });

const filename = 'sample.tsx';
const parserOptions = { projectService: { allowDefaultProject: [filename] } };

new RuleTester({ languageOptions: { parser: typescript.parser, parserOptions } }).run(
  'no-literal-text',
  noLiteralText,
  {
    valid: [
      "<Button variant='text' label={formatMessage('common.save')} />",
      '<Text>{`${name} · ${date}`}</Text>',
      "throw new Error('petId must be a UUID')",
      "console.warn('A search failed')",
      "const species: 'Guinea pig' | 'Dog' = 'Guinea pig'",
    ].map((code) => ({ code, filename })),
    invalid: [
      '<Text>overdue</Text>',
      "<Field suffix='minutes' />",
      "<View aria-label={isOpen ? 'close' : undefined} />",
      "const LABELS = { male: 'Male' }",
      'const text = `${count} days`',
      'html`<p class="note">Close this page.</p>`',
    ].map((code) => ({ code, filename, errors: 1 })),
  },
);
