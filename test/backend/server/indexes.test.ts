import { readdirSync, readFileSync } from 'node:fs';
import declared from '../../../firestore.indexes.json';
import { expireChecks, tidyChecks } from '../../../server';
import { publishRenames } from '../../../server/accounts/publishName';
import { votesOn } from '../../../server/checks/checkQueries';
import { numberStragglers } from '../../../server/checks/numberReports';
import { migrate } from '../../../server/migrations/migrate';
import { publishCheckPacks } from '../../../server/store/checkPacks';
import { correctionsOfCheck } from '../../../server/store/corrections';
import { db } from '../../../server/store/firebase';
import { createCheckFeed } from '../../../src/api/checkFeed';
import { createModerationReads } from '../../../src/api/moderationReads';
import { readReportHistory } from '../../../src/api/reportHistory';
import * as doctor from '../../../tools/doctor/contents';
import { examineIndexes } from '../../../tools/doctor/indexes';
import { clearEmulators } from '../../emulator/clearEmulators';
import { closeClients, openClient } from '../../emulator/clients';
import { ON_THE_A2 } from '../../support/checks';
import { aModerator, aReport, call } from './harness';

beforeAll(clearEmulators);
afterAll(() => Promise.all([closeClients(), db.terminate()]));

/** Calls every method of an adapter; one without arguments here fails. */
const callAll = (adapter, argumentLists) =>
  Promise.all(
    Object.keys(adapter).flatMap(name =>
      argumentLists[name].map(args => adapter[name](...args)),
    ),
  );

/** How to run the queries of each file that has any. */
const QUERIES = {
  'server/accounts/eraseAccount.ts': () =>
    call({ uid: 'leaver' }, 'deleteAccount', {}),
  'server/accounts/publishName.ts': publishRenames,
  'server/cameras/catalogue.ts': (_, moderator) =>
    call(moderator, 'importCameras', {
      cameras: [
        {
          ...ON_THE_A2,
          type: 'fixed',
          province: 'Utrecht',
          sourceId: 'node/1',
        },
      ],
    }),
  'server/checks/checkQueries.ts': () =>
    Promise.all([
      aReport(),
      votesOn('one', 'gone').get(),
      expireChecks.run({}),
    ]),
  'server/checks/numberReports.ts': numberStragglers,
  'server/checks/restamps.ts': () => expireChecks.run({}),
  'server/checks/takeBackVotes.ts': () =>
    call({ uid: 'leaver' }, 'deleteAccount', {}),
  'server/migrations/histories.ts': () => migrate(),
  'server/migrations/overruledVotes.ts': () => migrate(),
  'server/moderation/usersNamed.ts': (_, moderator) =>
    call(moderator, 'lookUpUsers', { query: 'test' }),
  'server/reports/discardAction.ts': async () => {
    const { reporter } = await aReport({}, { actionId: 'one' });
    await call(reporter, 'discardAction', { actionId: 'one' });
  },
  'server/store/checkPacks.ts': publishCheckPacks,
  'server/store/corrections.ts': () => correctionsOfCheck('one').get(),
  'server/upkeep/tidyChecks.ts': () => tidyChecks.run({}),
  'src/api/checkFeed.ts': firestore =>
    callAll(createCheckFeed(firestore), {
      newestUpdate: [[]],
      pack: [['mobile']],
      openMobile: [[]],
      camerasChanged: [[{ after: 0, until: 1 }]],
      changedAfter: [[0]],
      observeOne: [],
      observeAfter: [[0, () => {}, () => {}]],
      byIds: [[['one', 'two']]],
    }),
  'src/api/moderationReads.ts': firestore =>
    callAll(createModerationReads(firestore), {
      flaggedChecks: [[]],
      corrections: [[]],
      votedGoneCameras: [[]],
      users: [['newest'], ['flagged'], ['banned']],
      suggestions: [null, 'idea'].flatMap(category =>
        [null, 'new'].map(status => [{ category, status }]),
      ),
      auditEvents: [[]],
      votes: [[{ checkId: 'one' }], [{ userId: 'one' }]],
      waiting: [[]],
      check: [['one']],
      profile: [['one']],
    }),
  'src/api/reportHistory.ts': (firestore, { uid }) =>
    readReportHistory(firestore, uid, 10),
  'tools/doctor/contents.ts': () =>
    Promise.all(Object.values(doctor).map(examine => examine())),
};

const spelled = (collection, fields) =>
  `${collection}: ${fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`)}`;

/** The emulator answers any query, but it tallies the indexes that they need. */
async function queriesByIndex() {
  const project = `projects/${process.env.GCLOUD_PROJECT}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return Object.fromEntries(
    reports.map(({ index, numQueries }) => [
      spelled(index.name.split('/').at(-3), index.fields),
      numQueries,
    ]),
  );
}

async function indexesNeededBy(runQueries) {
  const before = await queriesByIndex();
  await runQueries();
  const after = await queriesByIndex();
  return Object.keys(after)
    .filter(index => after[index] !== before[index])
    .sort();
}

const DECLARED = declared.indexes
  .map(({ collectionGroup, fields }) => spelled(collectionGroup, fields))
  .sort();

test('every file that builds a query is listed here', () => {
  const files = ['server', 'src/api', 'tools']
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(
        file => `${folder}/${file.replaceAll('\\', '/')}`,
      ),
    )
    .filter(
      file =>
        file.endsWith('.ts') &&
        /\b(where|orderBy)\(/.test(readFileSync(file, 'utf8')),
    );
  expect(files.sort()).toEqual([
    ...Object.keys(QUERIES),
    'tools/doctor/indexes.ts',
  ]);
});

test('firestore.indexes.json holds the indexes that the queries need, and no other', async () => {
  const moderator = await aModerator();
  const { firestore } = await openClient(moderator);
  const needed = await indexesNeededBy(async () => {
    for (const run of Object.values(QUERIES)) {
      await run(firestore, moderator);
    }
  });

  expect(needed).toEqual(DECLARED);
});

test("the doctor's queries need those same indexes", async () => {
  expect(await indexesNeededBy(examineIndexes)).toEqual(DECLARED);
});
