// Components and properties are in jCal form (RFC 7265). ical.js escapes and folds them.
export type Property = [name: string, parameters: object, type: string, value: unknown];
export type Component = [name: string, properties: Property[], components: Component[]];

/** RFC 5545 text allows no control character but the tab and the escaped line feed. */
export function createTextProperty(name: string, text: string): Property {
  // eslint-disable-next-line no-control-regex -- These are the characters to remove.
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0B-\x1F\x7F]/g, '')];
}
