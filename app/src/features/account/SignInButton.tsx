import { countGuestRows } from '@flashcard/core/collection/sync/guestRows';
import type { Session } from '@flashcard/core/model/account';
import { useMutation } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { Button, type ButtonProps } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useCollection } from '../profile/profileContext';
import { useAccountActions } from './useAccountActions';

interface SignInButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Runs after the server has accepted the sign-in and before the guest's data is moved. */
  onAccepted?: () => Promise<unknown>;
}

export function SignInButton({ variant, onAccepted }: SignInButtonProps) {
  const { t } = useTranslation();
  const { authProvider, network, preferences, sessionState } = useServices();
  const collection = useCollection();
  const { requestSession, activateSession } = useAccountActions();
  const [question, setQuestion] = useState<{ session: Session; cardCount: number } | null>(null);
  const showFailure = () =>
    showToast(t(network.isOnline ? 'account.signInFailed' : 'account.needsConnection'), 'error');

  async function completeSignIn(session: Session, includesGuestRows: boolean) {
    await activateSession(session, includesGuestRows);
    showToast(t('account.signedIn', { email: session.user.email }));
  }

  const signIn = useMutation({
    async mutationFn() {
      const session = await requestSession();
      if (!session) return;
      await onAccepted?.();
      const isGuest = sessionState.session === null;
      const { cardCount, wordbookCount } = await collection.read(countGuestRows);
      // After the first sign-in on a device, the guest may be someone other than the account's owner.
      if (isGuest && preferences.hasSignedIn && wordbookCount > 0) setQuestion({ session, cardCount });
      else await completeSignIn(session, isGuest && !preferences.hasSignedIn);
    },
    onError: showFailure,
  });

  if (!authProvider.isConfigured) return null;
  return (
    <>
      <Button
        variant={variant}
        icon={LogIn}
        label={t('account.signIn')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {question && (
        <Sheet title={t('account.bringTitle')} onClose={() => setQuestion(null)}>
          <Text>
            {t('account.bringMessage', { count: question.cardCount, email: question.session.user.email })}
          </Text>
          <Column gap="sm">
            <Button
              label={t('account.bring')}
              onPress={() => completeSignIn(question.session, true).catch(showFailure)}
            />
            <Button
              variant="secondary"
              label={t('account.leave')}
              onPress={() => completeSignIn(question.session, false).catch(showFailure)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
