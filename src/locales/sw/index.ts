import assessment from './assessment.json';
import camera from './camera.json';
import certificate from './certificate.json';
import children from './children.json';
import common from './common.json';
import downloads from './downloads.json';
import growth from './growth.json';
import home from './home.json';
import library from './library.json';
import numbers from './numbers.json';
import player from './player.json';
import referral from './referral.json';
import result from './result.json';
import settings from './settings.json';
import signIn from './sign-in.json';
import sync from './sync.json';
import team from './team.json';
import training from './training.json';
import visits from './visits.json';

export const sw = {
  common,
  numbers,
  signIn,
  home,
  settings,
  children,
  assessment,
  camera,
  result,
  referral,
  visits,
  growth,
  sync,
  training,
  library,
  downloads,
  player,
  certificate,
  team,
};
