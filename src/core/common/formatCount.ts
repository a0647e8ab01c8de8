/** Such as "1 page" or "1,200 pages". `count` is an integer. The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  // The first `toLocaleString` loads the locale data, which takes longer than a frame.
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}
