import { useState } from 'react';
import { parseConfiguration } from '../../domain/configuration';

export type ConfigurationInput = ReturnType<typeof useConfigurationInput>;

/** The text of the configuration field and what it parses to. */
export function useConfigurationInput(onChange: () => void) {
  const [text, setText] = useState('');
  const [configuration, setConfiguration] = useState(() => parseConfiguration(''));
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  function changeText(changedText: string) {
    const result = parseConfiguration(changedText);
    const isTooLarge = !result.ok && result.error === 'tooLarge';
    // Pasted text is complete, so it is judged at once. Typed text is judged on submit.
    const isPasted = changedText.length > text.length + 1;
    // Laying out an oversized text would block the interface.
    setText(isTooLarge ? '' : changedText);
    setConfiguration(result);
    setAreErrorsVisible(isTooLarge || isPasted || (areErrorsVisible && changedText !== ''));
    onChange();
  }

  return {
    text,
    configuration,
    visibleError: areErrorsVisible && !configuration.ok ? configuration.error : null,
    changeText,
    showErrors: () => setAreErrorsVisible(true),
  };
}
