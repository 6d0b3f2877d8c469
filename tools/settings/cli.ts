import { readFileSync, writeFileSync } from 'node:fs';
import { program } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import { androidSettings, xcconfig } from './buildSettings';

const XCCONFIG_FILE = 'ios/Settings.xcconfig';

program
  .name('npm run settings --')
  .description('Checks .env and hands it to a native build.');

program
  .command('android')
  .description('check the settings of an Android build')
  .option('--release', 'a release build', false)
  .option('--json', 'print them for Gradle, passwords included')
  .action(({ release, json }) => {
    const settings = androidSettings(process.env, release);
    console.log(json ? JSON.stringify(settings) : 'The settings are complete.');
  });

program
  .command('ios')
  .description(`check the settings of an iOS build and write ${XCCONFIG_FILE}`)
  .option('--release', 'a release build', false)
  .option('--in-xcode', 'fail if the file that Xcode has read was out of date')
  .action(({ release, inXcode }) => {
    const content = xcconfig(process.env, release);
    if (inXcode && readFileSync(XCCONFIG_FILE, 'utf8') === content) {
      return;
    }
    writeFileSync(XCCONFIG_FILE, content);
    if (inXcode) {
      throw new Error('The settings have changed. Build again to use them.');
    }
    console.log(`Wrote ${XCCONFIG_FILE}.`);
  });

loadEnvFile({ quiet: true });
program
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
