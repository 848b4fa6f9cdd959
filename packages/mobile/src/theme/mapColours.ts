// The street map's colours: quiet, so that drivers' pins and routes stand out.

const light = {
  land: '#F1F2EE',
  homes: '#ECECEE',
  works: '#E9E6E4',
  park: '#D5EACD',
  wood: '#DCE9D5',
  water: '#B7D8F2',
  building: '#DFDFE3',
  buildingEdge: '#D3D3D9',
  road: '#FFFFFF',
  mainRoad: '#FFFFFF',
  motorway: '#FBEFCB',
  roadEdge: '#DEDEE3',
  mainRoadEdge: '#CDCED5',
  motorwayEdge: '#E0CF9F',
  thinRoad: '#D8D9DD',
  path: '#CFCFCB',
  rail: '#C2C2CA',
  arrow: '#A0A0AA',
  placeText: '#303036',
  text: '#5F5F68',
  parkText: '#3A6B3C',
  waterText: '#2B5F8C',
  halo: '#FAFAFA',
};

export type MapColours = typeof light;

const dark: MapColours = {
  land: '#202224',
  homes: '#242528',
  works: '#292829',
  park: '#213328',
  wood: '#1F2B24',
  water: '#172D45',
  building: '#2E2F33',
  buildingEdge: '#36373C',
  road: '#3A3B40',
  mainRoad: '#4A4C53',
  motorway: '#5C584C',
  roadEdge: '#222326',
  mainRoadEdge: '#1C1C1E',
  motorwayEdge: '#1C1C1E',
  thinRoad: '#37383D',
  path: '#404246',
  rail: '#4A4A52',
  arrow: '#85858E',
  placeText: '#E4E4E8',
  text: '#ABABB3',
  parkText: '#86B88F',
  waterText: '#7FB0DC',
  halo: '#1C1C1E',
};

export const MAP_COLOURS = { light, dark };
