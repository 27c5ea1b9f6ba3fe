import analysis from './analysis.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import garments from './garments.json';
import looks from './looks.json';
import notifications from './notifications.json';
import offers from './offers.json';
import planner from './planner.json';
import profile from './profile.json';
import reasons from './reasons.json';
import refine from './refine.json';
import results from './results.json';
import scan from './scan.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tabs from './tabs.json';
import trends from './trends.json';
import wardrobe from './wardrobe.json';
import weather from './weather.json';

export default {
  analysis,
  chat,
  common,
  errors,
  garments,
  looks,
  notifications,
  offers,
  planner,
  profile,
  reasons,
  refine,
  results,
  scan,
  settings,
  signIn,
  tabs,
  trends,
  wardrobe,
  weather,
};
