import { requireJava } from '../../test/emulator/prerequisites';
import { installChromium } from './installChromium';

try {
  requireJava();
  installChromium();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
