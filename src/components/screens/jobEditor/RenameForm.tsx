import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { zName } from '../../../utils/api/generated/zod.gen';
import { getTextError } from '../../shared/getTextError';
import { useServices } from '../../shared/ServicesContext';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface RenameFormProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

export function RenameForm({ initialName, onSubmit }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [text, setText] = useState(initialName);
  const error = getTextError(text, zName, t);

  function handleSubmit(): void {
    if (error) haptics.playCue('error');
    else onSubmit(text.trim());
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('jobEditor.elementName')}
        value={text}
        error={error}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button variant="primary" label={t('jobEditor.saveName')} onPress={handleSubmit} />
    </>
  );
}
