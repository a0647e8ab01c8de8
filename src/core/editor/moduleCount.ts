export function formatModuleCount(count: number): string {
  return count === 1 ? '1 module' : `${count} modules`;
}
