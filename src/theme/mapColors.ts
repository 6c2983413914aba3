const pinColors = {
  pin: '#1667D9',
  mutedPin: '#586474',
  onPin: '#FFFFFF',
};

const lightMapColors = {
  ...pinColors,
  land: '#EAEDF0',
  grid: '#C7CED6',
  park: '#CFE7CA',
  water: '#B5D9F2',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  highway: '#FDF0C8',
  roadCasing: '#DCE0E5',
  label: '#3F4A59',
  origin: '#17202C',
  routeCasing: '#FFFFFF',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  ...pinColors,
  land: '#1C2027',
  grid: '#394150',
  park: '#1C3023',
  water: '#0F2A41',
  street: '#2F3642',
  mainRoad: '#3C4553',
  highway: '#505B6C',
  roadCasing: '#1C2027',
  label: '#B4BDC9',
  origin: '#17202C',
  routeCasing: '#111418',
};

export const getMapColors = (isDark: boolean): MapColors =>
  isDark ? darkMapColors : lightMapColors;
