import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import {
  ActionButton,
  FormTextField,
  Glow,
  Headline,
  LinkRow,
  Screen,
  Text,
  useIsNarrowScreen,
  Wordmark,
} from '../components';
import { ZoneIllustration } from '../components/account/ZoneIllustration';
import { useRider } from '../data/rider';
import { useRequestCodeMutation } from '../data/session/auth';
import { i18n } from '../i18n';
import { useStyles } from '../theme';
import { ExpiredSessionBanner } from './SignIn/ExpiredSessionBanner';

const SCHEMA = z.object({
  email: z.string().trim().regex(z.regexes.unicodeEmail, i18n.t('account:signIn.invalidEmail')),
});

export function SignInScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowScreen();
  const expiredRider = useRider();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(SCHEMA),
    values: { email: expiredRider?.email ?? '' },
  });

  const legalLinks = [
    { label: t('legal:terms.link'), onPress: () => navigation.navigate('SignInTerms') },
    { label: t('legal:privacy.link'), onPress: () => navigation.navigate('SignInPrivacy') },
  ];

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await requestCode(email);
    // Past the limit on codes, the newest one still works.
    if (error && error.code !== 'too_many_codes') {
      setError('email', { message: error.message });
    } else {
      navigation.navigate('CodeEntry', { email, warning: error?.message });
    }
  });

  return (
    <Screen
      background={<Glow preset="signIn" />}
      footer={
        <View style={styles.form}>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.emailLabel')}
            placeholder={t('signIn.emailPlaceholder')}
            icon={Mail}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitEmail}
          />
          <ActionButton label={t('signIn.submit')} isLoading={isLoading} onPress={submitEmail} />
          <Text variant="caption" tone="muted" align="center" style={styles.footnote}>
            {t('signIn.footnote')}
          </Text>
        </View>
      }
      contentStyle={styles.content}
    >
      <View style={styles.header}>
        <Wordmark />
        <LinkRow links={legalLinks} />
      </View>
      <ZoneIllustration style={styles.illustration} />
      <Headline variant={isNarrow ? 'title1' : 'display'}>{t('signIn.title')}</Headline>
      {expiredRider ? (
        <ExpiredSessionBanner email={expiredRider.email} />
      ) : (
        <Text tone="muted">{t('signIn.message')}</Text>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing[12], paddingTop: spacing[8] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing[12],
  },
  illustration: {
    flex: 1,
    marginBottom: spacing[24],
    marginHorizontal: -spacing.screenInset,
  },
  form: { gap: spacing[12], paddingTop: spacing[4] },
  footnote: { marginTop: spacing[4] },
});
