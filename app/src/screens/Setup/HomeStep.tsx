import type { ReactElement } from 'react';
import { useT } from '../../libs/i18n';
import { HomeFields, useHomeForm } from './HomeFields';
import { SetupStep } from './SetupStep';

export function HomeStep({
  onBack,
  onDone,
}: {
  onBack: () => void;
  onDone: () => void;
}): ReactElement {
  const t = useT();
  const form = useHomeForm(onDone);
  return (
    <SetupStep
      step={2}
      title={t('account.setup.homeTitle')}
      intro={t('account.setup.homeIntro')}
      onBack={onBack}
      onContinue={form.save}
      busy={form.busy}
      error={form.error}
    >
      <HomeFields form={form} />
    </SetupStep>
  );
}
