const MS_PER_DAY = 86_400_000;

export function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * MS_PER_DAY);
}
