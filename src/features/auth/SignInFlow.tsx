import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionResponse } from '@/api/generated';
import { StepHeading } from '@/components/StepHeading';

import { CodeForm } from './CodeForm';
import { CredentialsStep, type CodeRequest } from './CredentialsStep';
import { NameStep } from './NameStep';

interface SignInFlowProps {
  /** The parameters of the e-mailed link that opened the screen. */
  link: { email: string; code: string } | null;
  onDiscardLink: () => void;
  onCompleted: (session: SessionResponse, isNewMember: boolean) => void;
}

/** Credentials, then a code unless a password was used, then the name step for a new account. */
export function SignInFlow({ link, onDiscardLink, onCompleted }: SignInFlowProps): ReactNode {
  const { t } = useTranslation();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [previousEmail, setPreviousEmail] = useState('');
  const [signUpToken, setSignUpToken] = useState<string | null>(null);

  function handleSignedIn(session: SessionResponse): void {
    if (session.user.acceptsRules) {
      onCompleted(session, false);
    } else {
      setSignUpToken(session.token);
    }
  }

  function returnToCredentials(): void {
    setPreviousEmail(codeRequest?.email ?? '');
    setCodeRequest(null);
    onDiscardLink();
  }

  if (signUpToken !== null) {
    return <NameStep token={signUpToken} onCompleted={(session) => onCompleted(session, true)} />;
  }

  const email = link?.email ?? codeRequest?.email;
  if (email === undefined) {
    return (
      <CredentialsStep
        defaultEmail={previousEmail}
        onCodeSent={setCodeRequest}
        onSignedIn={handleSignedIn}
      />
    );
  }

  // A link that this screen did not ask for needs a tap. Anyone can send a link to their own
  // account, which would then receive this phone's photos.
  const isRequested = email === codeRequest?.email;
  const isSettingPassword = isRequested && codeRequest.isSettingPassword;

  const renderHeading = (): ReactNode => {
    if (!isRequested) {
      return (
        <StepHeading
          title={t('auth.codeStep.linkTitle')}
          message={t('auth.codeStep.linkMessage', { email })}
        />
      );
    }
    if (isSettingPassword) {
      return (
        <StepHeading
          title={t('auth.codeStep.passwordTitle')}
          message={t('auth.codeStep.passwordMessage', { email })}
        />
      );
    }
    return (
      <StepHeading
        title={t('auth.codeStep.title')}
        message={t('auth.codeStep.message', { email })}
      />
    );
  };

  return (
    <>
      {renderHeading()}
      <CodeForm
        key={email}
        email={email}
        linkCode={link?.code}
        submitsLinkCode={isRequested && !isSettingPassword}
        isSettingPassword={isSettingPassword}
        onSignedIn={handleSignedIn}
        onChangeEmail={returnToCredentials}
      />
    </>
  );
}
