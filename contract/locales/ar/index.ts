import common from './common.json';
import errors from './errors.json';
import garments from './garments.json';
import tabs from './tabs.json';

export default {
  common,
  errors,
  garments,
  tabs,
};
