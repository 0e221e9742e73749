import type { ReactNode } from 'react';

import { CodeStep } from './signIn/CodeStep';
import { EmailStep } from './signIn/EmailStep';
import { JournalChoiceStep } from './signIn/JournalChoiceStep';
import { ReplacementStep } from './signIn/ReplacementStep';
import { useSignInFlow } from './signIn/useSignInFlow';

export function SignInScreen(): ReactNode {
  const flow = useSignInFlow();
  const { step, request, email } = flow;
  switch (step.name) {
    case 'email':
      return <EmailStep request={request} initialEmail={email} onSubmit={flow.requestCode} />;
    case 'code':
      return (
        <CodeStep
          // A new code empties the field and restarts the resend timer.
          key={step.sentAtMs}
          request={request}
          email={email}
          sentAtMs={step.sentAtMs}
          onSubmit={flow.verifyCode}
          onResend={() => flow.requestCode(email)}
          onChangeEmail={() => flow.returnToStep({ name: 'email' })}
        />
      );
    case 'journalChoice':
      return (
        <JournalChoiceStep
          request={request}
          email={email}
          isOtherAccount={step.signIn.conflict === 'otherAccount'}
          receivedCount={flow.receivedCount}
          onMerge={() => flow.mergeJournals(step.signIn)}
          onKeepCloud={() => flow.downloadCloudJournal(step.signIn)}
        />
      );
    case 'replacement':
      return (
        <ReplacementStep
          request={request}
          cloudRecordCount={step.cloudJournal.recordCount}
          onConfirm={() => flow.keepCloudJournal(step.signIn, step.cloudJournal)}
          onBack={() => flow.returnToStep({ name: 'journalChoice', signIn: step.signIn })}
        />
      );
  }
}
