import { useRoute } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Glow, Introduction, Screen, StackHeader, StatusBanner } from '../components';
import { useStyles } from '../theme';
import { CODE_LENGTH, CodeField } from './CodeEntry/CodeField';
import { ResendButton } from './CodeEntry/ResendButton';
import { useCodeSignIn } from './CodeEntry/useCodeSignIn';

export function CodeEntryScreen() {
  const { t } = useTranslation('account');
  const { email, warning } = useRoute().params;
  const styles = useStyles(createStyles);
  const { signInWithCode, isLoading } = useCodeSignIn(email);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const submitCode = async completeCode => {
    try {
      await signInWithCode(completeCode);
    } catch (error) {
      setErrorMessage(error.message);
      if (error.status === HttpStatusCode.Unauthorized) {
        setCode('');
      }
    }
  };

  const handleCodeChange = nextCode => {
    if (isLoading) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  };

  return (
    <Screen
      background={<Glow preset="paywall" />}
      header={<StackHeader />}
      footer={
        <ActionButton
          label={t('codeEntry.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isLoading}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Introduction
        title={t('codeEntry.title')}
        message={t('codeEntry.message', { email })}
        style={styles.introduction}
      />
      {Boolean(warning) && <StatusBanner title={warning} />}
      <CodeField value={code} onChange={handleCodeChange} error={errorMessage} />
      <ResendButton email={email} onSent={() => handleCodeChange('')} onError={setErrorMessage} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  introduction: { marginVertical: spacing[8] },
});
