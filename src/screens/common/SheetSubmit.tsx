import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { useSheetGuard } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { Write } from '../../hooks/useWrite';
import { useConnectionProblem } from './useConnectionProblem';

interface Props {
  serverId: string;
  label: string;
  write: Pick<Write, 'isPending' | 'error'>;
  isEdited: boolean;
  onSubmit: () => void;
}

/** The end of a form in a sheet: why it failed or cannot be sent, and its button. */
export function SheetSubmit({ serverId, label, write, isEdited, onSubmit }: Props) {
  const problem = useConnectionProblem(serverId);
  useSheetGuard(isEdited, write.isPending);
  useEffect(() => {
    // On a small phone the reason does not fit above the keyboard.
    if (write.error !== null) {
      Keyboard.dismiss();
    }
  }, [write.error]);
  return (
    <>
      {problem && !write.isPending ? <Banner {...problem} /> : <ErrorBanner error={write.error} />}
      <Button
        label={label}
        isPending={write.isPending}
        isDisabled={problem !== null}
        onPress={onSubmit}
      />
    </>
  );
}
