import { hasExactName, hasNameStartingWith, matchMedications } from 'domain/voice/matchMedications';
import { parseSpokenAmount } from 'domain/voice/spokenAmounts';

/** The upper bound of a command and of each of its parameters. The longest name and an amount fit in it. */
export const MAX_COMMAND_LENGTH = 200;

/** [type, pattern]. The group of a pattern is the medication's name, with the amount in a log command. */
const COMMAND_PATTERNS = [
  ['list', /^(?:list|show|what are)(?: me)?(?: all)?(?: of)?(?: my)? (?:medications?|medicines?|meds)$/i],
  ['total', /^(?:what(?:'s| is) )?(?:my |the )?(?:today'?s )?total(?: today)?(?: of| for)?(?: (.+?))?(?: today)?$/i],
  ['total', /^how (?:much|many) (.+?)(?: have I (?:taken|had)| did I (?:take|have))? today$/i],
  ['last', /^(?:when was )?(?:my |the )?last(?: dose)?(?: of)?(?: (.+?))?(?: dose)?$/i],
  ['last', /^when did I last (?:take|have|use) (.+)$/i],
  ['log', /^(?:log|record|I (?:just )?took)(?: (?:a|my usual|my) dose(?: of)?)?(?: (.+))?$/i],
];

/** Returns each way to cut phrase into [head, tail] between two words, shortest head first. */
function listSplits(phrase) {
  const words = phrase.split(' ');
  return words.slice(1).map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
}

/** Separates the amount in phrase from the name. A name can hold a number too, as "5-HTP" and "Tylenol 3" do. */
function parseLogPhrase(phrase, medications, locale) {
  if (medications.some((medication) => hasExactName(medication, phrase))) {
    return { name: phrase };
  }
  const splits = listSplits(phrase);
  const isName = (text) => matchMedications(medications, text).length > 0;

  const leadingSplits = splits.filter(([head]) => parseSpokenAmount(head, locale));
  if (leadingSplits.length > 0) {
    if (medications.some((medication) => hasNameStartingWith(medication, phrase))) {
      // A clinical name can start with a volume, as in "5 ML", which could also be the amount.
      return { name: phrase, isAmbiguous: leadingSplits.some(([head]) => parseSpokenAmount(head, locale).unit) };
    }
    const [amountText, name] = leadingSplits.findLast(([, tail]) => isName(tail)) ?? leadingSplits.at(-1);
    return { name: name.replace(/^of /i, ''), amountText };
  }

  // A number after the name is either the amount or the product's strength, so the user confirms the reading.
  const [name, amountText] = splits.find(([, tail]) => parseSpokenAmount(tail, locale)) ?? [];
  if (amountText) {
    return { ...(isName(phrase) ? { name: phrase } : { name, amountText }), isAmbiguous: true };
  }
  return { name: phrase };
}

/** Returns the command in a dictated sentence, as { type, name?, amountText?, isAmbiguous? }. type can be 'unknown'. */
export function parseCommand(text, medications, locale) {
  if (text.length > MAX_COMMAND_LENGTH) {
    return { type: 'unknown' };
  }
  const sentence = text
    .replace(/[‘’]/g, "'")
    .replace(/["“”]|[.,!?]+(?=\s|$)/g, ' ')
    .replace(/\bplease\b|\b(?:in|with|on) since ?dose\b/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const [type, pattern] = COMMAND_PATTERNS.find(([, candidate]) => candidate.test(sentence)) ?? [];
  if (!type) {
    return { type: 'unknown' };
  }
  const [, phrase] = sentence.match(pattern);
  return type === 'log' && phrase ? { type, ...parseLogPhrase(phrase, medications, locale) } : { type, name: phrase };
}
