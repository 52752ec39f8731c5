// The names and centroids in this directory are from Who's On First (CC0, with CC-BY parts from
// GeoNames and Quattroshapes) and ahmedalmazidi/Kuwait-GeoJSON. Ids, some aliases and some
// spellings are model-written.

import type { Governorate } from '@/types/catalog';

import { AHMADI_DISTRICTS } from './ahmadi';
import { CAPITAL_DISTRICTS } from './capital';
import { FARWANIYA_DISTRICTS } from './farwaniya';
import { HAWALLI_DISTRICTS } from './hawalli';
import { JAHRA_DISTRICTS } from './jahra';
import { MUBARAK_AL_KABEER_DISTRICTS } from './mubarak-al-kabeer';

export const GOVERNORATES: Governorate[] = [
  { id: 'capital', nameEn: 'Capital', nameAr: 'العاصمة' },
  { id: 'hawalli', nameEn: 'Hawalli', nameAr: 'حولي' },
  { id: 'ahmadi', nameEn: 'Ahmadi', nameAr: 'الأحمدي' },
  { id: 'jahra', nameEn: 'Jahra', nameAr: 'الجهراء' },
  { id: 'farwaniya', nameEn: 'Farwaniya', nameAr: 'الفروانية' },
  { id: 'mubarak-al-kabeer', nameEn: 'Mubarak Al Kabeer', nameAr: 'مبارك الكبير' },
];

export const DISTRICTS = [
  ...CAPITAL_DISTRICTS,
  ...HAWALLI_DISTRICTS,
  ...AHMADI_DISTRICTS,
  ...JAHRA_DISTRICTS,
  ...FARWANIYA_DISTRICTS,
  ...MUBARAK_AL_KABEER_DISTRICTS,
];
