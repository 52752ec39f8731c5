export const LIGHT_MAP_COLORS = {
  water: '#C9E1EE',
  land: '#F3EEE8',
  park: '#E2EBDA',
  road: '#FFFFFF',
  label: '#675E73',
};

export const DARK_MAP_COLORS: typeof LIGHT_MAP_COLORS = {
  water: '#14284A',
  land: '#150F1E',
  park: '#14201F',
  road: '#30263F',
  label: '#B5AAC3',
};

export const USER_POSITION_COLORS = { dot: '#1A73E8', halo: 'rgba(26, 115, 232, 0.2)' };
