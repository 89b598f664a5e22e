import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Footnote } from '../../components/Footnote';
import { useBottomInset } from '../../components/layout';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader, ScreenTitle } from '../../components/ScreenHeader';
import { LockIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import { parseOptionalName } from '../../domain/names';
import type { Result } from '../../domain/result';
import type { ServerConfiguration } from '../../domain/server';
import { useWrite } from '../../hooks/useWrite';
import { BackButton } from '../common/BackButton';
import { NameField } from '../common/NameField';
import { ConfigurationField } from './ConfigurationField';
import { ConfigurationHelp } from './ConfigurationHelp';
import { useConfigurationInput } from './useConfigurationInput';
import { useDiscardGuard } from './useDiscardGuard';

/** Keeps the focused field clear of the button, which moves up with the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

interface Props {
  title: string;
  intro: string;
  initialDisplayName: string;
  saveServer: (configuration: ServerConfiguration, displayName: string) => Promise<Result>;
  onSaved: () => void;
}

export function ServerForm({ title, intro, initialDisplayName, saveServer, onSaved }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const write = useWrite();
  const input = useConfigurationInput(write.clearError);
  const discardGuard = useDiscardGuard(input.text !== '', write.isPending);
  const [nameText, setNameText] = useState(initialDisplayName);
  const displayName = parseOptionalName(nameText);

  function leaveSavedForm() {
    discardGuard.allowLeaving();
    onSaved();
  }

  function submitForm() {
    Keyboard.dismiss();
    input.showErrors();
    const { configuration } = input;
    if (configuration.ok && displayName.ok) {
      write.run(() => saveServer(configuration.value, displayName.value), {
        onSuccess: leaveSavedForm,
      });
    }
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />}>
        <ScreenTitle>{title}</ScreenTitle>
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View>
          <AppText color="textSecondary">{intro}</AppText>
          <ConfigurationField input={input} requestError={write.error} onSubmit={submitForm} />
        </View>
        <NameField
          label={t('addServer.displayName')}
          placeholder={t('addServer.displayNamePlaceholder')}
          value={nameText}
          parsedName={displayName}
          onChangeText={setNameText}
          onSubmitEditing={submitForm}
        />
        <ConfigurationHelp />
        <View style={styles.note}>
          <Footnote icon={LockIcon} text={t('addServer.storageNote')} />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }} style={styles.footer}>
        <ScreenFooter>
          <Button label={title} isPending={write.isPending} onPress={submitForm} />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  note: { flexGrow: 1, justifyContent: 'flex-end' },
  footer: { backgroundColor: colors.background },
});
