import type { Box } from '@outfit/contract';
import type { Size } from '../photo/pixels';
import { area, between, overlap, sharedArea } from './boxes';

/** What one patch of the photo says about the person or lone garment that it lies on. */
export interface Vote {
  /** Its share of the photo's area. */
  size: number;
  cover: number;
  worn: number;
  /** The expected overlap of `box` with the true one. */
  quality: number;
  box: Box;
}

/** A person, or a garment that nobody wears. */
export interface Subject {
  box: Box;
  worn: boolean;
  /** The share of the photo that it covers. */
  size: number;
  confidence: number;
}

const MOST_SUBJECTS = 6;
const SAME_SUBJECT = 0.5;
const LEAST_SIZE = 0.008;
/** Anyone much smaller than the main subject is a passer-by. */
const LEAST_SHARE_OF_LARGEST = 0.12;
/** A real subject's patches fill a good part of its box; stray votes between two people do not. */
const LEAST_FILL = 0.2;
const PLAINLY_SEEN = { size: 0.1, confidence: 0.65 };

const strength = (vote: Vote): number => vote.cover * vote.quality ** 2;

function merge(votes: Vote[]): Subject {
  const total = votes.reduce((sum, vote) => sum + strength(vote), 0);
  const mean = (read: (vote: Vote) => number): number =>
    votes.reduce((sum, vote) => sum + strength(vote) * read(vote), 0) / total;
  return {
    box: {
      x: mean(({ box }) => box.x),
      y: mean(({ box }) => box.y),
      w: mean(({ box }) => box.w),
      h: mean(({ box }) => box.h),
    },
    worn: mean((vote) => vote.worn) > 0.5,
    size: votes.reduce((sum, vote) => sum + vote.cover * vote.size, 0),
    confidence: mean((vote) => vote.cover * vote.quality),
  };
}

/** Groups the patches that agree on a box. The largest subject comes first. */
export function findSubjects(votes: Vote[]): Subject[] {
  const groups: Subject[] = [];
  let left = votes
    .filter((vote) => vote.cover > 0.3 && area(vote.box) > 0)
    .sort((a, b) => strength(b) - strength(a));
  while (left.length > 0) {
    const leader = left[0]!;
    const agrees = (vote: Vote): boolean => vote === leader || overlap(vote.box, leader.box) > SAME_SUBJECT;
    groups.push(merge(left.filter(agrees)));
    left = left.filter((vote) => !agrees(vote));
  }

  const subjects: Subject[] = [];
  for (const group of groups.sort((a, b) => b.size - a.size)) {
    const isSolid =
      group.size >
      Math.max(LEAST_SIZE, LEAST_FILL * area(group.box), LEAST_SHARE_OF_LARGEST * (subjects[0]?.size ?? 0));
    const isPiece = subjects.some(
      ({ box }) => sharedArea(box, group.box) > 0.75 * Math.min(area(box), area(group.box)),
    );
    if (isSolid && !isPiece) subjects.push(group);
  }
  return subjects.slice(0, MOST_SUBJECTS);
}

/** One large person and no trace of anybody else, as in most photos. */
export function showsOnePerson(votes: Vote[]): boolean {
  const [main] = findSubjects(votes);
  if (!main?.worn || main.size < PLAINLY_SEEN.size || main.confidence < PLAINLY_SEEN.confidence) return false;
  const elsewhere = votes.filter(({ cover, box }) => cover > 0.5 && overlap(box, main.box) < SAME_SUBJECT);
  return elsewhere.length <= 1;
}

/** The box with the margin that the parser's training close-ups had. */
export function closeUp({ x, y, w, h }: Box, photo: Size): Box {
  const [width, height] = [w * photo.width, h * photo.height];
  const beside = (0.1 * Math.max(width, 0.4 * height)) / photo.width;
  const above = (0.045 * Math.max(width, height)) / photo.height;
  return between(x - beside, y - above, x + w + beside, y + h + above);
}

export function fromTheLeft(subjects: Subject[]): Subject[] {
  const centre = ({ box }: Subject): number => box.x + box.w / 2;
  return subjects.toSorted((a, b) => centre(a) - centre(b));
}
