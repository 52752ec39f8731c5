import type { District } from '@/types/catalog';

export const JAHRA_DISTRICTS = [
  {
    id: 'jahra',
    governorateId: 'jahra',
    nameEn: 'Jahra',
    nameAr: 'الجهراء',
    aliases: ['Al Jahra', 'Jahrah'],
    lat: 29.34825,
    lng: 47.67279,
  },
  {
    id: 'qasr',
    governorateId: 'jahra',
    nameEn: 'Qasr',
    nameAr: 'القصر',
    aliases: [],
    lat: 29.34178,
    lng: 47.69359,
  },
  {
    id: 'abdali',
    governorateId: 'jahra',
    nameEn: 'Abdali',
    nameAr: 'العبدلي',
    aliases: ['Abdally'],
    lat: 29.98923,
    lng: 47.78972,
  },
  {
    id: 'saad-al-abdullah',
    governorateId: 'jahra',
    nameEn: 'Saad Al Abdullah',
    nameAr: 'سعد العبدالله',
    aliases: ['Saad Al-Abdulla City', 'مدينة سعد العبدالله', 'Saad Al-Abdulla', 'سعد العبد الله'],
    lat: 29.3152,
    lng: 47.71603,
  },
] as const satisfies District[];
