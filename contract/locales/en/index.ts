import common from './common.json';
import errors from './errors.json';
import garments from './garments.json';
import offers from './offers.json';
import results from './results.json';
import scan from './scan.json';
import tabs from './tabs.json';

export default {
  common,
  errors,
  garments,
  offers,
  results,
  scan,
  tabs,
};
