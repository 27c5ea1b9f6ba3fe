import { StyleTag } from '@outfit/contract';
import { type Styled, styleAffinity } from '../outfits/composer/styles';

const LEAST_PIECES = 3;
const LEAST_AFFINITY = 0.2;
const MOST_TAGS = 3;

/** The styles that these pieces belong to most, strongest first. */
export function stylesOf(pieces: readonly Styled[]): StyleTag[] {
  if (pieces.length < LEAST_PIECES) return [];
  const ranked = StyleTag.options
    .map((tag) => ({
      tag,
      share: pieces.reduce((sum, piece) => sum + styleAffinity(piece, tag), 0) / pieces.length,
    }))
    .sort((a, b) => b.share - a.share);
  const least = Math.max(LEAST_AFFINITY, 0.6 * ranked[0]!.share);
  return ranked.flatMap(({ tag, share }) => (share >= least ? [tag] : [])).slice(0, MOST_TAGS);
}
