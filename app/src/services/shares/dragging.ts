import { createSignal } from '../../utils/signal';

/** True while a file or link from outside is held over the web app. */
export const draggingOver = createSignal(false);
