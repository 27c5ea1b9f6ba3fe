import type { Language } from '@outfit/contract';
import type { Spot, Spotted } from './spotting';

type Span = Pick<Spot, 'start' | 'end'>;
type Side = 'before' | 'after';

/** These say "heels no" where others say "no heels". */
const NEGATES_AFTERWARDS: Language[] = ['bn', 'hi', 'ja', 'ko', 'ta', 'tr', 'ur'];
const HUNGARIAN_WITHOUT = 'nelkul';
/** Unlike "not" in "heels are not for me", these never point the other way: "robe sans manches". */
const ONE_SIDED =
  /^(without|ohne|kein|geen|zonder|sans|sin|sense|senza|sem|fara|u[dt][ae]n|ilman?|br?ez|без|χωρις|tanpa|بدون|בלי)$|\p{sc=Hang}|\p{sc=Hira}/u;
const REACH = 28;
const LIST_GAP = 10;
/** Room for an article, as in "not a wedding". */
const ADJACENT = 4;
const CLAUSE_END = /[,.;!?،。、]| (but|aber|sondern|mais|pero|sino|ma|mas|maar|ale|но|а|але|ama) /;
/** These end a list of things: "no heels with the red dress". */
const LIST_END = / (with|for|mit|zum?|zur|avec|con|com|met|с|к) /;
/** "No heels, boots or sandals" is one list, and "no heels, boots please" is not. */
const ALTERNATIVE_AHEAD = /^[^.;!?]* (n?or|oder|ou|ni|o|или|ни) /;

/** The spans in a negation's clause on one side of it, nearest first. */
function governed<S extends Span>(text: string, negation: Span, spans: S[], side: Side): S[] {
  const inOrder = spans.toSorted((a, b) => a.start - b.start);
  const outward =
    side === 'after'
      ? inOrder.filter(({ start }) => start >= negation.end)
      : inOrder.filter(({ end }) => end <= negation.start).reverse();
  const beyond = outward.findIndex((span, at) => {
    const gap = between(text, outward[at - 1] ?? negation, span);
    if (at === 0)
      return gap.length > REACH || CLAUSE_END.test(gap) || (side === 'before' && LIST_END.test(gap));
    const goesOn = ALTERNATIVE_AHEAD.test(text.slice(outward[at - 1]!.end));
    if (goesOn && /^\p{L}*, $/u.test(gap)) return false;
    return gap.length > (goesOn ? REACH : LIST_GAP) || CLAUSE_END.test(gap) || LIST_END.test(gap);
  });
  return beyond < 0 ? outward : outward.slice(0, beyond);
}

const between = (text: string, a: Span, b: Span): string =>
  text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));

const negationsIn = ({ spots }: Spotted): Spot[] => spots.filter(({ meaning }) => meaning === 'without');

/** The usual side first. */
const sidesOf = ({ lexicon, text }: Spotted, { start, end }: Span): [Side, Side] =>
  NEGATES_AFTERWARDS.includes(lexicon.language) || text.slice(start, end) === HUNGARIAN_WITHOUT
    ? ['before', 'after']
    : ['after', 'before'];

/** Those of these garments and colours that are ruled out. "A dress without heels" rules out no dress. */
export const ruledOut = <S extends Span>(spotted: Spotted, things: S[]): S[] =>
  negationsIn(spotted).flatMap((negation) => {
    const { text } = spotted;
    const [usual, other] = sidesOf(spotted, negation);
    const found = governed(text, negation, things, usual);
    const isSettled = found.length > 0 || ONE_SIDED.test(text.slice(negation.start, negation.end));
    return isSettled ? found : governed(text, negation, things, other);
  });

/** The cues that have no negation right beside them. */
export function affirmed(spotted: Spotted): Spot[] {
  const { text, spots } = spotted;
  const denied = negationsIn(spotted).flatMap((negation) => {
    const [side] = sidesOf(spotted, negation);
    const [nearest] = governed(text, negation, spots, side);
    return nearest && between(text, negation, nearest).length <= (side === 'after' ? ADJACENT : 1)
      ? nearest
      : [];
  });
  return spots.filter((spot) => !denied.includes(spot));
}

export const affirms = (spotted: Spotted, meaning: Spot['meaning']): boolean =>
  affirmed(spotted).some((spot) => spot.meaning === meaning);
