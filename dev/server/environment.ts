import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** `process.env`, with the value from `defaults.env` for each variable that it lacks. */
export function loadDevEnvironment(): NodeJS.ProcessEnv {
  const text = readFileSync(new URL('../defaults.env', import.meta.url), 'utf8');
  const defaults = parseEnv(text) as Record<string, string>;
  const getValue = (name: string): string =>
    process.env[name] ??
    (defaults[name] ?? '').replace(/\$\{(\w+)\}/g, (_match, reference: string) =>
      getValue(reference),
    );
  const entries = Object.keys(defaults).map((name) => [name, getValue(name)] as const);
  return { ...process.env, ...Object.fromEntries(entries) };
}
