import type { Language } from './languages';
import type englishMessages from './locales/en';

// The English catalog defines the keys, and the placeholders of each message define its parameters.

export interface MessageTree {
  readonly [name: string]: string | MessageTree;
}

export interface Catalog {
  language: Language;
  messages: MessageTree;
}

type RemovePluralSuffix<Name> = Name extends `${infer Base}_${'one' | 'other'}` ? Base : Name;

type ListPlaceholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | ListPlaceholders<Rest>
  : never;

type ListLeaves<Tree, Prefix extends string = ''> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? {
        key: `${Prefix}${RemovePluralSuffix<Name>}`;
        parameter:
          ListPlaceholders<Tree[Name]> | (Name extends `${string}_other` ? 'count' : never);
      }
    : ListLeaves<Tree[Name], `${Prefix}${Name}.`>;
}[keyof Tree & string];

type ParameterNamesByKey = {
  [Leaf in ListLeaves<typeof englishMessages> as Leaf['key']]: Leaf['parameter'];
};

export type MessageKey = keyof ParameterNamesByKey;

/** The key of a message that has no parameter. */
export type PlainMessageKey = {
  [Key in MessageKey]: [ParameterNamesByKey[Key]] extends [never] ? Key : never;
}[MessageKey];

export type ParameterValues = Readonly<Record<string, string | number>>;

/** The arguments after a key: none, or an object with each of the message's parameters. */
export type ParameterArguments<Key extends MessageKey> = [ParameterNamesByKey[Key]] extends [never]
  ? []
  : [{ [Name in ParameterNamesByKey[Key]]: Name extends 'count' ? number : string | number }];
