const ROAD_LETTERS = 'ANS';
const ROADS_PER_LETTER = 1000;

/** Roads as people read them: A2, A10, N201, S100, then none. */
export const roadRank = (road: string | null) =>
  road === null
    ? ROAD_LETTERS.length * ROADS_PER_LETTER
    : ROAD_LETTERS.indexOf(road.charAt(0)) * ROADS_PER_LETTER +
      Number(road.slice(1));

export const distinctRoads = (roads: string[]) =>
  [...new Set(roads)].sort((a, b) => roadRank(a) - roadRank(b));
