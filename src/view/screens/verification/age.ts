import { formatIsoDate, type Timestamp } from '@/shared/utils';

/** Returns the `yyyy-MM-dd` date of the birthday. In a common year, 29 February becomes 1 March. */
export function getBirthday(dob: string, age: number): string {
  const birthday = new Date(dob);
  birthday.setUTCFullYear(birthday.getUTCFullYear() + age);
  return formatIsoDate(birthday);
}

export function isYoungerThan(dob: string, age: number, now: Timestamp): boolean {
  return formatIsoDate(now) < getBirthday(dob, age);
}
