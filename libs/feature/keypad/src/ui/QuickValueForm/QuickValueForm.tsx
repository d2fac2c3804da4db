import {
  formatNumber,
  MAX_QUICK_VALUE,
  validateQuickValue,
} from '@fivebar/shared-domain';
import { useActions } from '@fivebar/shared-store';
import {
  announceMessage,
  FieldError,
  PillButton,
  TextField,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { View } from 'react-native';
import { styles } from './QuickValueForm.styles';

interface QuickValueFormProps {
  quickValues: readonly number[];
}

export function QuickValueForm({ quickValues }: QuickValueFormProps) {
  const actions = useActions();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validation = validateQuickValue(text, quickValues);
  const error = isSubmitted ? validation.error : null;

  function changeText(newText: string) {
    setText(newText);
    setIsSubmitted(false);
  }

  function addValue() {
    if (!validation.isValid) {
      setIsSubmitted(true);
    } else if (actions.saveQuickValues([...quickValues, validation.value])) {
      changeText('');
      announceMessage(`Added ${formatNumber(validation.value)}`);
    }
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextField
          label="New quick value"
          placeholder={`1 to ${formatNumber(MAX_QUICK_VALUE)}`}
          placement="background"
          inputMode="numeric"
          submitBehavior="submit"
          value={text}
          error={error}
          isErrorTextHidden
          onChangeText={changeText}
          onSubmitEditing={addValue}
          style={styles.field}
        />
        <PillButton
          label="Add"
          icon="plus"
          isDisabled={text === ''}
          onPress={addValue}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
