import type { Sex } from '../../tables/definitions/pets';
import { CsvInputError, quoteText } from '../errors';

const NEUTERED_PATTERN =
  /\b(neutered|spayed|castrated|fixed|desexed|altered|sterili[sz]ed|gelding|mn|nm|mc|fs|sf|fn)\b/i;
const INTACT_PATTERN = /\b(intact|entire|not|non|un)\b/i;

export function parseBoolean(text: string): boolean {
  if (/^(no?|false|f|0|unknown)$/i.test(text) || INTACT_PATTERN.test(text)) return false;
  if (/^(y|yes|true|t|1|x|✓|✔)$/i.test(text) || NEUTERED_PATTERN.test(text)) return true;
  throw new CsvInputError(`Use Yes or No, not ${quoteText(text)}.`);
}

/** Also reads veterinary abbreviations, such as FS (female, spayed) and MN (male, neutered). */
export function parseSex(text: string): { sex: Sex; neutered: boolean } {
  const words = text.replace(/^([mf])[/ ]([nsc])$/i, '$1$2');
  const neutered = NEUTERED_PATTERN.test(words) && !INTACT_PATTERN.test(words);
  const isMale =
    /\b(m|male|boy|tom|buck|boar|cock|rooster|colt|stallion|gelding|mn|nm|mc|mi|me)\b|♂/i.test(
      words,
    );
  const isFemale =
    /\b(f|female|girl|bitch|queen|doe|sow|hen|filly|mare|spayed|fs|sf|fn|fi|fe)\b|♀/i.test(words);
  if (isMale !== isFemale) return { sex: isMale ? 'male' : 'female', neutered };
  if (!isMale && (neutered || /^(u|unknown|unsexed|not sure|intact)$/i.test(text))) {
    return { sex: 'unknown', neutered };
  }
  throw new CsvInputError(`Use Male, Female or Unknown, not ${quoteText(text)}.`);
}
