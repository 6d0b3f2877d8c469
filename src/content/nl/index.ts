import { about } from './about';
import { account } from './account';
import { camera } from './camera';
import { checks } from './checks';
import { common } from './common';
import { detail } from './detail';
import { drive } from './drive';
import { failure } from './failure';
import { list } from './list';
import { map } from './map';
import { moderation } from './moderation';
import { preferences } from './preferences';
import { report } from './report';
import { suggestion } from './suggestion';
import { welcome } from './welcome';

export const nl = {
  about,
  account,
  camera,
  checks,
  common,
  detail,
  drive,
  failure,
  list,
  map,
  moderation,
  preferences,
  report,
  suggestion,
  welcome,
};
