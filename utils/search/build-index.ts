import type { Catalog } from '@/types/catalog';

import { addTerm, buildDictionary, createTermTable } from './dictionary';
import { createEntries } from './entries';
import { addTransliterations } from './transliteration';
import type { Entry, SearchIndex } from './types';
import { getJoinedSpellings, parseWord, splitWords, type Word } from './words';

/** Synchronous, and linear in the catalog's size: call it once per catalog version. */
export function buildSearchIndex(catalog: Catalog): SearchIndex {
  const nameTable = createTermTable<Entry>();
  const wordTable = createTermTable<Entry>();
  const transliterations = new Map<string, Entry[]>();

  const parsedWords = new Map<string, Word>();
  function parseWordOnce(text: string): Word {
    let word = parsedWords.get(text);
    if (!word) {
      word = parseWord(text);
      parsedWords.set(text, word);
    }
    return word;
  }

  createEntries(catalog).forEach((texts, entry) => {
    const names = texts
      .map((text) => splitWords(text).map(parseWordOnce))
      .filter((words) => words.length > 0);

    for (const words of names) {
      for (const spelling of getJoinedSpellings(words)) addTerm(nameTable, spelling, entry);
      for (const { written, stem } of words) {
        addTerm(wordTable, written, entry);
        if (stem !== written) addTerm(wordTable, stem, entry);
      }
    }
    addTransliterations(transliterations, entry, names);
  });

  return { names: buildDictionary(nameTable), words: buildDictionary(wordTable), transliterations };
}
