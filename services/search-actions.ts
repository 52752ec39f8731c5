import { Keyboard } from 'react-native';

import { recordQuery } from '@/stores/recent-store';

import { openResults } from './navigation';

/** Called when a query has led somewhere. */
export function finishSearch(query: string): void {
  Keyboard.dismiss();
  void recordQuery(query);
}

export function submitSearch(query: string): void {
  if (query === '') return;
  finishSearch(query);
  openResults([{ key: 'query', value: query }]);
}
