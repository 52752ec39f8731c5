// Sample data: the text is model-written, and every detail is invented.

import type { SamplePlace } from '../types';

export const OTHER_PLACES: SamplePlace[] = [
  {
    slug: 'wafra-growers-yard',
    nameEn: 'Wafra Growers’ Yard',
    nameAr: 'ساحة مزارعي الوفرة',
    kind: 'other',
    descEn:
      'A weekend market of farm stalls, with corn on the grill and local sidr honey. Bring a cool box for the drive home.',
    descAr:
      'سوق في عطلة الأسبوع لبسطات المزارع، فيه ذرة مشوية وعسل سدر محلي. خذ معك حافظة باردة لطريق العودة.',
    categoryIds: ['breakfast'],
    cuisineIds: ['healthy'],
    priceLevel: 1,
    amenityIds: ['outdoor', 'parking', 'kids-area', 'prayer-room'],
    smoking: 'outdoor',
    audiences: ['family'],
    collectionIds: ['family-friendly'],
    subjects: ['salad', 'juice', 'dates'],
    dishes: [['Grilled corn', 'ذرة مشوية']],
    missingActions: ['menu', 'whatsapp'],
    branches: [{ location: 'wafra-farms', schedule: 'weekendsOnly' }],
  },
  {
    slug: 'the-truck-lot',
    nameEn: 'The Truck Lot',
    nameAr: 'ساحة العربات',
    kind: 'other',
    descEn:
      'A dozen food trucks parked around plastic grass and fairy lights. Who turns up, and when, depends on the weather.',
    descAr: 'درزن عربات طعام حول ثيّل صناعي وحبال إضاءة. الحضور والمواعيد حسب الجو.',
    categoryIds: [],
    cuisineIds: ['burgers', 'desserts'],
    priceLevel: 1,
    amenityIds: ['outdoor', 'parking', 'kids-area'],
    smoking: 'outdoor',
    audiences: ['friends', 'family'],
    subjects: ['juice', 'burger', 'ice-cream'],
    missingActions: ['menu', 'phone', 'whatsapp'],
    branches: [{ location: 'sabhan', schedule: 'unknown' }],
  },
  {
    slug: 'zahr-and-nard',
    nameEn: 'Zahr & Nard',
    nameAr: 'زهر ونرد',
    kind: 'other',
    descEn:
      'Three hundred board games, and staff who teach the rules. Tables are rented by the hour, snacks included.',
    descAr: 'ثلاثمئة لعبة طاولة وموظفون يشرحون لك قوانينها. الطاولة بالساعة، ومعها التسالي.',
    categoryIds: ['cafes'],
    cuisineIds: ['coffee', 'pizza'],
    priceLevel: 2,
    amenityIds: ['wifi', 'private-rooms', 'live-sports', 'women-only'],
    smoking: 'none',
    audiences: ['friends', 'family'],
    subjects: ['interior', 'pizza', 'iced-coffee'],
    booking: 'online',
    specialHours: ['ramadanEvening'],
    branches: [{ location: 'marsa-galleria', schedule: 'mall' }],
  },
];
