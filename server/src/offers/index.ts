export { settleCategories } from './categories';
export { matchItem, type Match } from './matching';
export { refineItem } from './refine';
export { searchProducts, type FoundProduct } from './search';
export { offersFor } from './selection';
