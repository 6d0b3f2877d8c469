import { createRoot } from 'react-dom/client';
import { palettes } from '../../../src/theme/palettes';
import { demoServer } from './demoServer';
import { preparePhone } from './installation';
import { Workbench } from './Workbench';

const COLOURS = [
  'primary',
  'onPrimary',
  'hero',
  'onHero',
  'heroWash',
  'page',
  'card',
  'divider',
  'text',
  'caption',
] as const;

const { light, dark } = palettes;
const { style } = document.documentElement;
COLOURS.forEach(name =>
  style.setProperty(`--${name}`, `light-dark(${light[name]}, ${dark[name]})`),
);

void demoServer.describe().then(async demo => {
  await preparePhone(demo);
  createRoot(document.getElementById('workbench')!).render(
    <Workbench demo={demo} />,
  );
});
