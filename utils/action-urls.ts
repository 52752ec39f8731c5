import type { Coordinates } from '@/types/catalog';

/** `encodeURIComponent` leaves parentheses, which would end the label of a geo URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildAppleMapsUrl({ lat, lng }: Coordinates, label: string): string {
  return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeLabel(label)}`;
}

export function buildGeoUrl({ lat, lng }: Coordinates, label: string): string {
  return `geo:0,0?q=${lat},${lng}(${encodeLabel(label)})`;
}

export function buildWebMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

export function buildWhatsAppUrl(phone: string): string {
  return `https://wa.me/${phone.replace('+', '')}`;
}
