import { routeThrough, type Route } from '../drives/route';

export interface Corridor {
  road: string;
  from: string;
  to: string;
  route: Route;
  /** Between its carriageways; 0 for a two-way road. */
  apartM: number;
  limits: { speedLimit: number; nightSpeedLimit: number | null };
}

const MOTORWAY = {
  apartM: 30,
  limits: { speedLimit: 100, nightSpeedLimit: 130 },
};
const PROVINCIAL = {
  apartM: 0,
  limits: { speedLimit: 80, nightSpeedLimit: null },
};

function corridor(
  road: string,
  from: string,
  to: string,
  path: string,
): Corridor {
  const points = path.split(' ').map(pair => {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    return { lat, lng };
  });
  return {
    road,
    from,
    to,
    route: routeThrough(points),
    ...(road.startsWith('A') ? MOTORWAY : PROVINCIAL),
  };
}

/** Rough courses of real roads: near enough for made-up checks and a sketch. */
// prettier-ignore
export const CORRIDORS = [
  corridor('A1', 'Amsterdam', 'Hengelo', '52.345,4.98 52.30,5.16 52.22,5.28 52.19,5.43 52.17,5.60 52.19,5.80 52.17,6.00 52.235,6.17 52.28,6.58 52.29,6.80'),
  corridor('A2', 'Amsterdam', 'Eindhoven', '52.32,4.92 52.25,4.97 52.16,4.99 52.065,5.07 52.0,5.085 51.86,5.23 51.72,5.31 51.66,5.32 51.58,5.36 51.48,5.41'),
  corridor('A2', 'Eindhoven', 'Maastricht', '51.40,5.50 51.27,5.70 51.18,5.87 51.08,5.83 50.96,5.79 50.87,5.72'),
  corridor('A4', 'Amsterdam', 'Den Haag', '52.335,4.82 52.28,4.72 52.21,4.62 52.14,4.52 52.06,4.38'),
  corridor('A6', 'Almere', 'Joure', '52.33,5.14 52.38,5.30 52.48,5.50 52.60,5.63 52.71,5.78 52.85,5.74 52.96,5.81'),
  corridor('A7', 'Zaandam', 'Den Oever', '52.46,4.84 52.52,4.94 52.65,5.02 52.77,5.05 52.92,5.02'),
  corridor('A7', 'Heerenveen', 'Groningen', '52.975,5.93 53.09,6.10 53.15,6.27 53.19,6.45 53.20,6.54'),
  corridor('A9', 'Amstelveen', 'Alkmaar', '52.30,4.87 52.34,4.76 52.39,4.71 52.48,4.69 52.61,4.72'),
  corridor('A12', 'Den Haag', 'Utrecht', '52.06,4.38 52.045,4.50 52.02,4.65 52.07,4.76 52.07,4.92 52.065,5.07'),
  corridor('A12', 'Utrecht', 'Arnhem', '52.065,5.07 52.055,5.15 52.06,5.33 52.04,5.56 52.02,5.68 52.03,5.85 52.01,5.95'),
  corridor('A15', 'Rotterdam', 'Nijmegen', '51.865,4.52 51.83,4.78 51.845,4.96 51.86,5.23 51.91,5.44 51.92,5.66 51.90,5.86'),
  corridor('A16', 'Rotterdam', 'Breda', '51.94,4.535 51.87,4.58 51.80,4.65 51.70,4.65 51.58,4.72'),
  corridor('A27', 'Breda', 'Almere', '51.59,4.83 51.69,4.87 51.84,4.95 51.98,5.10 52.09,5.16 52.21,5.21 52.34,5.31'),
  corridor('A28', 'Utrecht', 'Zwolle', '52.09,5.17 52.13,5.37 52.19,5.43 52.26,5.50 52.34,5.66 52.42,5.90 52.51,6.06'),
  corridor('A28', 'Zwolle', 'Groningen', '52.53,6.14 52.67,6.21 52.72,6.45 52.86,6.50 53.00,6.53 53.10,6.62 53.19,6.57'),
  corridor('A50', 'Eindhoven', 'Zwolle', '51.50,5.47 51.62,5.52 51.74,5.59 51.85,5.73 51.97,5.77 52.06,5.93 52.19,6.02 52.35,6.01 52.48,6.02'),
  corridor('A58', 'Eindhoven', 'Vlissingen', '51.49,5.39 51.54,5.10 51.55,4.80 51.54,4.47 51.44,4.30 51.43,4.12 51.49,3.88 51.47,3.62'),
  corridor('A73', 'Roermond', 'Nijmegen', '51.18,6.02 51.35,6.14 51.51,6.01 51.64,5.92 51.80,5.78'),
  corridor('N31', 'Harlingen', 'Drachten', '53.17,5.44 53.18,5.70 53.16,5.85 53.12,6.07'),
  corridor('N33', 'Assen', 'Appingedam', '52.97,6.57 53.01,6.76 53.11,6.90 53.30,6.85'),
  corridor('N34', 'Ommen', 'Emmen', '52.53,6.47 52.59,6.61 52.68,6.73 52.78,6.85'),
  corridor('N35', 'Zwolle', 'Almelo', '52.49,6.14 52.39,6.29 52.365,6.46 52.35,6.61'),
  corridor('N201', 'Hoofddorp', 'Hilversum', '52.32,4.68 52.28,4.79 52.23,4.87 52.22,5.00 52.22,5.13'),
  corridor('N279', 'Den Bosch', 'Helmond', '51.69,5.37 51.61,5.52 51.53,5.66 51.46,5.72'),
];
