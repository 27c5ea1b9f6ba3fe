import type { Language } from '@outfit/contract';
import type { Spot, Spotted } from './spotting';

type Span = Pick<Spot, 'start' | 'end'>;

/** These say "heels no" where others say "no heels". */
const NEGATES_AFTERWARDS: Language[] = ['bn', 'hi', 'ja', 'ko', 'ta', 'tr', 'ur'];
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
function governed<S extends Span>(text: string, negation: Span, spans: S[], side: 'before' | 'after'): S[] {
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

const sidesOf = ({ lexicon }: Spotted) =>
  NEGATES_AFTERWARDS.includes(lexicon.language)
    ? (['before', 'after'] as const)
    : (['after', 'before'] as const);

/** Those of these garments and colours that are ruled out. "A dress without heels" rules out no dress. */
export const ruledOut = <S extends Span>(spotted: Spotted, things: S[]): S[] =>
  negationsIn(spotted).flatMap((negation) => {
    const { text } = spotted;
    const [usual, other] = sidesOf(spotted);
    const found = governed(text, negation, things, usual);
    const isSettled = found.length > 0 || ONE_SIDED.test(text.slice(negation.start, negation.end));
    return isSettled ? found : governed(text, negation, things, other);
  });

/** Whether the message has this cue with no negation right beside it. */
export function affirms(spotted: Spotted, meaning: Spot['meaning']): boolean {
  const { text, spots } = spotted;
  const [side] = sidesOf(spotted);
  const denies = (negation: Spot, spot: Spot): boolean =>
    governed(text, negation, spots, side)[0] === spot &&
    between(text, negation, spot).length <= (side === 'after' ? ADJACENT : 1);
  return spots.some(
    (spot) => spot.meaning === meaning && !negationsIn(spotted).some((negation) => denies(negation, spot)),
  );
}
