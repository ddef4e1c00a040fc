/** Days are dates in Korea, such as `2027-07-17`. */
export interface DayPickerProps {
  label: string;
  /** In order and without gaps. */
  days: readonly string[];
  value: string;
  onChange: (day: string) => void;
}
