import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SectionLabel } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { CircleAlertIcon, CircleCheckIcon, ClipboardPasteIcon } from '../../design/icons';
import { spacing, textStyles } from '../../design/tokens';
import { parseApiUrl } from '../../domain/apiUrl';
import type { OperationError } from '../../domain/result';
import type { ServerConfiguration } from '../../domain/server';
import { useAppStore } from '../../hooks/useAppState';
import { splitFingerprint } from '../../i18n/formatter';
import { showNotice } from '../../stores/notice';
import type { ConfigurationInput } from './useConfigurationInput';

const FIELD_HEIGHT = 132;

function ConfigurationPreview({ apiUrl, certSha256 }: ServerConfiguration) {
  const { t } = useTranslation();
  const groups = splitFingerprint(certSha256);
  const fingerprint = [...groups.slice(0, 2), '…', ...groups.slice(-2)].join('\u00a0');
  return (
    <Banner
      color="accent"
      icon={CircleCheckIcon}
      title={parseApiUrl(apiUrl)?.authority ?? ''}
      body={t('addServer.fingerprint', { fingerprint })}
    />
  );
}

interface Props {
  input: ConfigurationInput;
  requestError: OperationError | null;
  onSubmit: () => void;
}

export function ConfigurationField({ input, requestError, onSubmit }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { configuration, visibleError } = input;

  async function pasteFromClipboard() {
    const clipboardText = await store.platform.readClipboard();
    if (clipboardText === '') {
      showNotice(store, t('addServer.clipboardEmpty'));
      return;
    }
    input.changeText(clipboardText);
    input.showErrors();
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <SectionLabel>{t('addServer.configuration')}</SectionLabel>
        <TextButton
          icon={ClipboardPasteIcon}
          label={t('addServer.paste')}
          onPress={() => void pasteFromClipboard()}
        />
      </View>
      <View style={styles.body}>
        <TextField
          label={t('addServer.configuration')}
          placeholder={t('addServer.configurationPlaceholder')}
          variant="code"
          value={input.text}
          isInvalid={visibleError !== null}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          submitBehavior="blurAndSubmit"
          onChangeText={input.changeText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {visibleError !== null && (
          <Banner
            color="danger"
            icon={CircleAlertIcon}
            title={t('addServer.invalid')}
            body={t(`addServer.cause.${visibleError}`)}
          />
        )}
        <ErrorBanner error={requestError} />
        {configuration.ok && requestError === null && (
          <ConfigurationPreview {...configuration.value} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { gap: spacing.md },
  input: {
    height: FIELD_HEIGHT,
    paddingVertical: spacing.md,
    lineHeight: textStyles.code.lineHeight,
    textAlignVertical: 'top',
  },
});
