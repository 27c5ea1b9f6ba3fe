import type { Plan, Translate } from '@outfit/contract';

export const planName = ({ label, kind, occasion }: Plan, t: Translate): string =>
  label ||
  t(
    occasion && occasion !== 'everyday'
      ? `garments.occasion.${occasion}`
      : kind === 'event'
        ? 'planner.event'
        : 'garments.occasion.everyday',
  );
