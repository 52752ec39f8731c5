export interface Palette {
  wall: string;
  table: string;
}

/** The count is prime, so covers at a regular interval in rank order go through all of them. */
export const PALETTES: Palette[] = [
  { wall: '#E9C795', table: '#7C4A28' },
  { wall: '#3B3566', table: '#1C1838' },
  { wall: '#C9E2D2', table: '#4C7560' },
  { wall: '#F6AE62', table: '#B5452A' },
  { wall: '#F9CFDC', table: '#B85C82' },
  { wall: '#1F6468', table: '#0E3438' },
  { wall: '#F8DE8A', table: '#C4862B' },
  { wall: '#8A3848', table: '#3E1620' },
  { wall: '#BFDDF0', table: '#35688F' },
  { wall: '#D9805F', table: '#7A3524' },
  { wall: '#DCE5AE', table: '#6B7C3A' },
  { wall: '#27497A', table: '#12233F' },
  { wall: '#FBD5BC', table: '#C96F54' },
  { wall: '#35604A', table: '#172E23' },
  { wall: '#DACCF0', table: '#6C559E' },
  { wall: '#8FD3CC', table: '#1F7472' },
  { wall: '#63385F', table: '#2E172E' },
  { wall: '#F3E8D6', table: '#2F6B73' },
  { wall: '#F2A39A', table: '#9C3441' },
];
