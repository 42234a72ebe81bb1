/** What a control does and how it is named. Each screen draws it in its own way. */
export interface ControlProps {
  testID: string;
  label: string;
  disabled?: boolean;
  isRepeatable?: boolean;
  meaningChangedAt?: number | null;
  onPress(): void;
}
