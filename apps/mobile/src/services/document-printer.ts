export type DocumentPrinter = object;
