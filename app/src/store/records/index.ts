export * from './edits';
export * from './planning';
export * from './prompted';
export * from './removal';
export * from './selectors';
export { syncRecords } from './service';
export * from './wardrobe';
