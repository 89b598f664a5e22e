import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Section } from '../../components/Section';
import { FieldError, TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH, type NameError } from '../../domain/names';
import type { Result } from '../../domain/result';

interface Props extends TextInputProps {
  label: string;
  parsedName: Result<string, NameError>;
}

export function NameField({ label, parsedName, ...inputProps }: Props) {
  const { t } = useTranslation();
  const errorMessage = parsedName.ok
    ? null
    : t(`nameError.${parsedName.error}`, { maxLength: String(MAX_NAME_LENGTH) });
  return (
    <Section label={label}>
      <TextField label={label} isInvalid={!parsedName.ok} autoCorrect={false} {...inputProps} />
      <FieldError message={errorMessage} />
    </Section>
  );
}
