import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button, InlineError, Screen } from '../../../components';
import { useT } from '../../../libs/i18n';
import type { PostForm } from './useDraftForm';
import type { PostValues } from './values';

interface FormScreenProps {
  title: string;
  form: PostForm;
  submitLabel: string;
  onSubmit: () => void;
  /** Defaults to saying that the post will wait for a connection. */
  offlineText?: string;
  actions?: ReactNode;
  children: ReactNode;
}

const AT_THE_TOP: (keyof PostValues)[] = ['photoKeys', 'title', 'wantsInExchange', 'maxLendDays'];

/** A post's form with its pinned button. An error is never left out of sight. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { form, submitLabel, onSubmit, children, ...screen } = props;
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const errorAtTop = AT_THE_TOP.map(form.errorOf).find(Boolean);
  const errorBelow = (['description', 'groupId', 'lat', 'alert', 'offerTo'] as const).some(
    form.errorOf,
  );

  useEffect(() => {
    if (errorAtTop) scroller.current?.scrollTo({ y: 0 });
  }, [errorAtTop]);

  return (
    <Screen
      scroll
      scrollRef={scroller}
      offlineText={t('posting.offline')}
      {...screen}
      footer={
        <>
          <InlineError error={form.error ?? (errorBelow && t('posting.checkFields'))} />
          <Button label={submitLabel} busy={form.busy} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
