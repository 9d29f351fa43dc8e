import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
}

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        value={value ?? ''}
        invalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}

/** The form value is the typed text; validate it with createDecimalSchema. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  integer = false,
  ...props
}: TextFieldProps<Values, Output> & { unit?: string; integer?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      // The number pads of iOS have no key that closes them; this adds one above the pad.
      inputAccessoryViewButtonLabel={t('common.done')}
      selectTextOnFocus
      trailing={
        unit ? (
          <Text color="muted" className="pr-3.5">
            {unit}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          color="muted"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          className="mr-1"
        />
      }
      {...props}
    />
  );
}
