export type TimeFieldProps = {
  label: string;
  /** HH:MM. It is shown in the device's 12 or 24 hours. */
  value: string | null;
  onChange: (time: string | null) => void;
  onFinish?: () => void;
};
