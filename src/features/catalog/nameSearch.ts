import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { normalizeDigits } from '@/lib/numberInput';

import type { CatalogEntry } from './types';

const DEFINITE_ARTICLE = /(^|\s)(ال|al[\s-])(?=\S{2})/g;

/** Removes the differences between common spellings of one name. */
function normalizeName(name: string): string {
  return (
    normalizeDigits(name)
      .toLowerCase()
      // Decomposition separates accents, and the hamza of أ, إ and آ, from their letters.
      .normalize('NFKD')
      .replace(/[\u0300-\u036f\u064b-\u065f\u0640]/g, '')
      .replace(/ة/g, 'ه')
      .replace(/[ىی]/g, 'ي')
      .replace(/ک/g, 'ك')
  );
}

/** The name with and without its definite articles, each without spaces or punctuation. */
function getSpellings(name: string): string[] {
  const normalizedName = normalizeName(name);
  return [normalizedName, normalizedName.replace(DEFINITE_ARTICLE, '')].map((spelling) =>
    spelling.replace(/[^a-z0-9\u0621-\u06d3]/g, ''),
  );
}

const getNameSpellings = memoize(getSpellings);

export function getEntryNames(entry: CatalogEntry): string[] {
  return [entry.nameAr, entry.nameEn, ...entry.aliases];
}

/** The model's names, alone and after each name of its make, as in جمس يوكن. */
export function getModelNames(make: CatalogEntry, model: CatalogEntry): string[] {
  const modelNames = getEntryNames(model);
  const qualifiedNames = getEntryNames(make).flatMap((makeName) =>
    modelNames.map((modelName) => `${makeName} ${modelName}`),
  );
  return [...modelNames, ...qualifiedNames];
}

const NO_MATCH_RANK = 3;

function rankSpelling(spelling: string, term: string): number {
  if (spelling === term) return 0;
  if (spelling.startsWith(term)) return 1;
  return spelling.includes(term) ? 2 : NO_MATCH_RANK;
}

/** The items with a name that contains `query`: exact names first, then prefixes, then the rest. */
export function searchByName<Item extends { names: string[] }>(
  items: Item[],
  query: string,
): Item[] {
  const terms = getSpellings(query);
  const rankedItems = items.map((item) => {
    const spellings = item.names.flatMap((name) => getNameSpellings(name));
    const ranks = spellings.flatMap((spelling) =>
      terms.map((term) => rankSpelling(spelling, term)),
    );
    return { item, rank: Math.min(...ranks) };
  });
  const matches = rankedItems.filter(({ rank }) => rank < NO_MATCH_RANK);
  return sortBy(matches, 'rank').map(({ item }) => item);
}
