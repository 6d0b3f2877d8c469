import { parseTrack } from '../../../dev/replay/parseTrack';
import { parseCameras } from '../../../tools/cameras/readCameraFile';
import { MORNING } from '../../support/checks';

const gpx = (...parts) => ['<gpx>', ...parts, '</gpx>'].join('\r\n');
const kml = (...placemarks) =>
  `<kml><Document><Folder>${placemarks
    .map(inner => `\n<Placemark>${inner}</Placemark>`)
    .join('')}</Folder></Document></kml>`;

test('GPX waypoints are cameras, and a broken one is named by its line', () => {
  const text = gpx(
    '<wpt lat="52.1" lon="5.1"><name>N201 Caf&#233; &amp; brug@80</name></wpt>',
    '<wpt lat="52.2" lon="5.1"><name>Dijk</name><desc>60 km/h</desc><type>user</type></wpt>',
    '<wpt lat="north" lon="5.1"/>',
    '<wpt lat="52.3" lon="5.1"/>',
  );
  expect(parseCameras(text)).toMatchObject({
    cameras: [
      { roadNumber: 'N201', speedLimit: 80, note: 'N201 Café & brug' },
      { speedLimit: 60, note: 'Dijk' },
      { lat: 52.3, lng: 5.1 },
    ],
    skipped: [{ line: 4, reason: expect.stringContaining('lat "north"') }],
  });
});

test("overpass turbo's GPX is read as OpenStreetMap", () => {
  const node = (id, tags) =>
    `<wpt lat="52.${id}" lon="5.1"><name>node/${id}</name><desc>${tags}</desc><link href="http://osm.org/browse/node/${id}"/></wpt>`;
  const text = gpx(
    node(1, 'highway=speed_camera\nmaxspeed=80'),
    node(2, 'highway=traffic_signals'),
  );
  expect(parseCameras(text).cameras).toMatchObject([
    { sourceId: 'node/1', speedLimit: 80, note: null },
  ]);
});

test('KML points are cameras and lines are sections, with their data as columns', () => {
  const text = kml(
    '<name>Dijk@60</name><description><![CDATA[<b>x</b>]]></description><Point><coordinates> 5.1, 52.1,0 </coordinates></Point>',
    '<ExtendedData><Data name="Snelheid"><value>100</value></Data><SchemaData><SimpleData name="weg">A2</SimpleData></SchemaData></ExtendedData>' +
      '<LineString><coordinates>5.1,52.2 5.1,52.25</coordinates></LineString>',
    '<Polygon/>',
  );
  expect(parseCameras(text)).toMatchObject({
    cameras: [
      { type: 'fixed', lat: 52.1, speedLimit: 60, note: 'Dijk' },
      { type: 'section', endLat: 52.25, speedLimit: 100, roadNumber: 'A2' },
    ],
    skipped: [{ line: 4 }],
  });
});

test('a KML track is replayed', () => {
  const text = kml(
    '<gx:Track><when>2027-01-11T08:00:00Z</when><when>2027-01-11T08:00:01Z</when>' +
      '<gx:coord>5.1 52.1 3</gx:coord><gx:coord>5.1 52.1002 3</gx:coord></gx:Track>',
  );
  expect(parseTrack(text).fixes).toMatchObject([
    { at: MORNING, lat: 52.1, lng: 5.1 },
    { at: MORNING + 1000, lat: 52.1002 },
  ]);
});

test.each([
  ['<gpx>\n<wpt lat="52" lon="5">', 'line 2: the file is cut short'],
  ['<osm><node id="1"/></osm>', 'download the area as .osm.pbf'],
  ['<a>'.repeat(40) + '</a>'.repeat(40), 'broken XML'],
])('the XML %j is refused', (text, cause) => {
  expect(() => parseCameras(text)).toThrow(cause);
});
