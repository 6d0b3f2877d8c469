import Pbf from 'pbf';
import {
  cellCentre,
  cellKeyOf,
  HEADER_BYTES,
  PACK_SIGNATURE,
  POST_UNITS_PER_KM,
  ROAD_FLAGS,
  type GridPoint,
  type Line,
} from './packFormat';
import { ROAD_KINDS, type Road } from './roads.types';

const textsOf = (road: Road) => [
  road.number,
  road.name,
  road.destination,
  road.carriageway,
];

/** Writes each different value once, and tells where it went. */
function writeEach<Value>(
  pbf: Pbf,
  values: readonly Value[],
  write: (value: Value) => void,
): Map<Value, number> {
  const offsets = new Map<Value, number>();
  for (const value of new Set(values)) {
    offsets.set(value, pbf.pos);
    write(value);
  }
  return offsets;
}

function writeRoads(pbf: Pbf, roads: readonly Road[]): Map<Road, number> {
  const textOffsets = writeEach(
    pbf,
    roads.flatMap(textsOf).filter(text => text !== null),
    text => pbf.writeString(text),
  );
  return writeEach(pbf, roads, road => {
    pbf.writeVarint(
      ROAD_FLAGS.reduceRight(
        (bits, flag) => bits * 2 + Number(road[flag]),
        ROAD_KINDS.indexOf(road.kind),
      ),
    );
    pbf.writeVarint(road.speedLimit ?? 0);
    pbf.writeVarint(road.nightSpeedLimit ?? 0);
    for (const text of textsOf(road)) {
      pbf.writeVarint(text === null ? 0 : (textOffsets.get(text) as number));
    }
  });
}

function writeLine(pbf: Pbf, { points, posts }: Line, from: GridPoint): void {
  pbf.writeVarint(points.length * 2 + Number(posts.length > 0));
  points.reduce((previous, point) => {
    pbf.writeSVarint(point.x - previous.x);
    pbf.writeSVarint(point.y - previous.y);
    return point;
  }, from);
  if (posts.length > 0) {
    pbf.writeVarint(posts.length);
    posts.reduce((previous, { alongM, hectometre }) => {
      const units = Math.round(hectometre * POST_UNITS_PER_KM);
      pbf.writeVarint(Math.round(alongM));
      pbf.writeSVarint(units - previous);
      return units;
    }, 0);
  }
}

function writeCell(
  pbf: Pbf,
  key: number,
  lines: readonly Line[],
  roadOffsets: Map<Road, number>,
): void {
  const roads = [...new Set(lines.map(({ road }) => road))];
  pbf.writeVarint(roads.length);
  for (const road of roads) {
    pbf.writeVarint(roadOffsets.get(road) as number);
  }
  pbf.writeVarint(lines.length);
  let pen = cellCentre(key);
  for (const line of lines) {
    pbf.writeVarint(roads.indexOf(line.road));
    writeLine(pbf, line, pen);
    pen = line.points[line.points.length - 1] as GridPoint;
  }
}

/** Each line must fit one cell, and equal roads must be one object. */
export function writeRoadPack(lines: readonly Line[]): Uint8Array {
  const cells = new Map<number, Line[]>();
  for (const line of lines) {
    const key = cellKeyOf(line.points);
    const cell = cells.get(key) ?? [];
    cell.push(line);
    cells.set(key, cell);
  }

  const pbf = new Pbf(new Uint8Array(HEADER_BYTES));
  pbf.pos = HEADER_BYTES;
  const roadOffsets = writeRoads(
    pbf,
    lines.map(({ road }) => road),
  );
  const cellOffsets = writeEach(
    pbf,
    [...cells.keys()].sort((a, b) => a - b),
    key => writeCell(pbf, key, cells.get(key) as Line[], roadOffsets),
  );
  const directoryAt = pbf.pos;
  for (const [key, offset] of cellOffsets) {
    pbf.writeFixed32(key);
    pbf.writeFixed32(offset);
  }

  const bytes = pbf.finish().slice();
  const header = new Pbf(bytes);
  header.writeFixed32(PACK_SIGNATURE);
  header.writeFixed32(directoryAt);
  header.writeFixed32(cells.size);
  return bytes;
}
