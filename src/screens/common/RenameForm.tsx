import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScrollView } from '../../components/SheetScrollView';
import type { NameError } from '../../domain/names';
import type { Result } from '../../domain/result';
import { useIsServerAvailable } from '../../hooks/useAppState';
import { useWrite } from '../../hooks/useWrite';
import { NameField } from './NameField';
import { SheetSubmit } from './SheetSubmit';

interface Props {
  serverId: string;
  initialName: string;
  placeholder?: string;
  successText: string;
  parseName: (input: string) => Result<string, NameError>;
  saveName: (name: string) => Promise<Result>;
  onSaved: () => void;
}

export function RenameForm({
  serverId,
  initialName,
  placeholder,
  successText,
  parseName,
  saveName,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsServerAvailable(serverId);
  const write = useWrite();
  const [text, setText] = useState(initialName);
  const parsedName = parseName(text);

  function submitName() {
    if (parsedName.ok && isAvailable) {
      write.run(() => saveName(parsedName.value), { successText, onSuccess: onSaved });
    }
  }

  return (
    <>
      <SheetScrollView>
        <NameField
          label={t('common.name')}
          value={text}
          parsedName={parsedName}
          placeholder={placeholder}
          autoFocus
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={submitName}
        />
      </SheetScrollView>
      <SheetSubmit
        serverId={serverId}
        label={t('common.save')}
        write={write}
        isEdited={text !== initialName}
        onSubmit={submitName}
      />
    </>
  );
}
