/** Such as "1 page" or "1,200 pages". The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
