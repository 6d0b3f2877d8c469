import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const MEMBER_TYPES = ['node', 'way', 'relation'];

function message(write): Buffer {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function block(type, data): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = ids => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function dataBlock(groupField, elements, writeElement): Buffer {
  const strings = new Map([['', 0]]);
  const stringId = text =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message(groupPbf => {
    for (const { tags = {}, ...element } of elements) {
      const bytes = message(pbf => {
        writeElement(pbf, element, stringId);
        pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
        pbf.writePackedVarint(3, Object.values(tags).map(stringId));
      });
      groupPbf.writeBytesField(groupField, bytes);
    }
  });
  const table = message(pbf =>
    strings.forEach((_, text) => pbf.writeStringField(1, text)),
  );
  return block(
    'OSMData',
    message(pbf => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

/**
 * A small `.osm.pbf` file, from nodes `{id, lat, lng}`, ways `{id, nodeIds}`
 * and relations `{id, members: [{type, ref, role}]}`, each with optional `tags`.
 */
export const osmPbf = ({ nodes = [], ways = [], relations = [] }) =>
  Buffer.concat([
    block(
      'OSMHeader',
      message(pbf => pbf.writeStringField(4, 'OsmSchema-V0.6')),
    ),
    dataBlock(1, nodes, (pbf, { id, lat, lng }) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    }),
    dataBlock(3, ways, (pbf, { id, nodeIds }) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    }),
    dataBlock(4, relations, (pbf, { id, members }, stringId) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }),
  ]);
