import { TextField } from '../../components/ui/TextField';

interface NotesFieldProps {
  value: string | null | undefined;
  onChange: (notes: string) => void;
  errorMessage?: string;
}

export function NotesField({ value, ...field }: NotesFieldProps) {
  return (
    <TextField {...field} multiline textAlignVertical="top" label="Notes" value={value ?? ''} />
  );
}
