// A browser's own date box speaks the browser's language rather than the app's.
export { CalendarSheet as DatePicker } from './CalendarSheet';
