/** The 32 operator routings of the Yamaha DX7, which many later FM synthesizers share. */

export const OPERATORS = [1, 2, 3, 4, 5, 6] as const;

export interface OperatorLink {
  from: number;
  to: number;
}

export interface FmAlgorithm {
  /** `from` modulates `to`. */
  links: readonly OperatorLink[];
  feedback: OperatorLink;
  /** The operators that modulate no other one, and so are heard. */
  carriers: readonly number[];
}

/** In `6>5>4`, 6 modulates 5, which modulates 4. */
const ROUTINGS: readonly (readonly [chains: string, feedback: string])[] = [
  ['2>1 6>5>4>3', '6>6'],
  ['2>1 6>5>4>3', '2>2'],
  ['3>2>1 6>5>4', '6>6'],
  ['3>2>1 6>5>4', '4>6'],
  ['2>1 4>3 6>5', '6>6'],
  ['2>1 4>3 6>5', '5>6'],
  ['2>1 4>3 6>5>3', '6>6'],
  ['2>1 4>3 6>5>3', '4>4'],
  ['2>1 4>3 6>5>3', '2>2'],
  ['3>2>1 5>4 6>4', '3>3'],
  ['3>2>1 5>4 6>4', '6>6'],
  ['2>1 4>3 5>3 6>3', '2>2'],
  ['2>1 4>3 5>3 6>3', '6>6'],
  ['2>1 5>4>3 6>4', '6>6'],
  ['2>1 5>4>3 6>4', '2>2'],
  ['2>1 4>3>1 6>5>1', '6>6'],
  ['2>1 4>3>1 6>5>1', '2>2'],
  ['2>1 3>1 6>5>4>1', '3>3'],
  ['3>2>1 6>4 6>5', '6>6'],
  ['3>1 3>2 5>4 6>4', '3>3'],
  ['3>1 3>2 6>4 6>5', '3>3'],
  ['2>1 6>3 6>4 6>5', '6>6'],
  ['3>2 6>4 6>5', '6>6'],
  ['6>3 6>4 6>5', '6>6'],
  ['6>4 6>5', '6>6'],
  ['3>2 5>4 6>4', '6>6'],
  ['3>2 5>4 6>4', '3>3'],
  ['2>1 5>4>3', '5>5'],
  ['4>3 6>5', '6>6'],
  ['5>4>3', '5>5'],
  ['6>5', '6>6'],
  ['', '6>6'],
];

export const FM_ALGORITHM_COUNT = ROUTINGS.length;

function parseChain(chain: string): OperatorLink[] {
  const operators = chain.split('>').map(Number);
  return operators.slice(1).map((to, index) => ({ from: operators[index] ?? to, to }));
}

/** `algorithmNumber` is in 1..FM_ALGORITHM_COUNT. */
export function getFmAlgorithm(algorithmNumber: number): FmAlgorithm {
  const [chains = '', loop = ''] = ROUTINGS[algorithmNumber - 1] ?? [];
  const [feedback] = parseChain(loop);
  if (!feedback) {
    throw new Error(
      `algorithmNumber must be an integer in 1..${FM_ALGORITHM_COUNT}, received ${algorithmNumber}`
    );
  }
  const links = chains.split(' ').flatMap(parseChain);
  const carriers = OPERATORS.filter((operator) => !links.some(({ from }) => from === operator));
  return { links, feedback, carriers };
}

/** Divides 0..1 into equal parts, so that a range of 0..31 and a CC's 0..127 both select right. */
export function getFmAlgorithmNumber(travel: number): number {
  return Math.min(FM_ALGORITHM_COUNT, Math.floor(travel * FM_ALGORITHM_COUNT) + 1);
}

/** For a screen reader. */
export function describeFmAlgorithm(algorithmNumber: number): string {
  const { links, feedback, carriers } = getFmAlgorithm(algorithmNumber);
  return [
    `Algorithm ${algorithmNumber}.`,
    `${carriers.length === 1 ? 'Carrier' : 'Carriers'} ${carriers.join(', ')}.`,
    ...links.map(({ from, to }) => `${from} modulates ${to}.`),
    `Feedback from ${feedback.from} to ${feedback.to}.`,
  ].join(' ');
}
