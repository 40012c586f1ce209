import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/common/useToast';
import { Button, TextField } from '../common';

interface PasteLinkFormProps {
  /** Returns false if `text` holds no invite. */
  onSubmit(text: string): boolean;
}

export function PasteLinkForm({ onSubmit }: PasteLinkFormProps) {
  const { t } = useTranslation('sharing');
  const { readClipboard } = useServices();
  const { showError } = useToast();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(value: string) {
    setText(value);
    setIsInvalid(!onSubmit(value));
  }

  function changeText(value: string) {
    setText(value);
    setIsInvalid(false);
  }

  const action = text
    ? { label: t('scan.join'), onPress: () => submitText(text) }
    : { label: t('scan.paste'), onPress: () => readClipboard().then(submitText, showError) };

  return (
    <TextField
      label={t('scan.linkLabel')}
      icon="link-outline"
      placeholder="https://"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => submitText(text)}
      error={isInvalid ? t('scan.foreignLink') : null}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={<Button variant="text" isCompact {...action} />}
    />
  );
}
