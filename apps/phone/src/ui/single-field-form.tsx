import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { useServices } from '../contexts';
import { Button } from './button';
import { ScreenBody } from './screen-body';
import { TextField } from './text-field';
import { SAVE_FAILED_MESSAGE } from './use-save-action';

/** `children` introduce the field, and make room for it while the keyboard is open. */
interface Props extends PropsWithChildren {
  label: string;
  hint: string;
  defaultText: string;
  inputProps: TextInputProps;
  saveText(text: string): Promise<void>;
  /** The message for a rejection of `saveText` that the text caused. Others are failed writes. */
  describeInputError(error: unknown): string | undefined;
  onSaved(): void;
}

/** A screen's form of one text field. It asks before unsaved text is discarded. */
export function SingleFieldForm(props: Props) {
  const { label, hint, defaultText, inputProps, children } = props;
  const services = useServices();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const form = useForm({ defaultValues: { text: defaultText } });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  const notifySaved = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) notifySaved();
  }, [isSubmitSuccessful]);

  const submitForm = form.handleSubmit(async ({ text }) => {
    try {
      await props.saveText(text);
    } catch (error) {
      services.playHaptic('error');
      form.setError('text', { message: props.describeInputError(error) ?? SAVE_FAILED_MESSAGE });
    }
  });

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.form}>
      <ScreenBody
        isCentered={Boolean(children) && !isKeyboardVisible}
        actions={<Button label="Save" isBusy={isSubmitting} onPress={submitForm} />}
      >
        {!isKeyboardVisible && children}
        <TextField
          label={label}
          hint={hint}
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => submitForm()}
          enterKeyHint="done"
          submitBehavior="submit"
          autoCorrect={false}
          {...inputProps}
        />
      </ScreenBody>
    </KeyboardAvoidingView>
  );
}

function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const services = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await services.confirmAction({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

const styles = StyleSheet.create({ form: { flex: 1 } });
