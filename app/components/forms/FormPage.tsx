import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Locked } from '@/components/ui/Locked';
import { Page } from '@/components/ui/Page';
import { useOnline } from '@/hooks/device/useOnline';
import type { DraftState } from '@/hooks/forms/useDraftForm';
import { DraftNote } from './DraftNotes';
import { MarkField } from './Field';
import { FormNote } from './FormNote';

interface Props {
  draft: DraftState;
  /** Of the main action. */
  label: string;
  /** Stands over the main action while there is nothing more pressing to say. */
  summary?: string;
  /** Takes the place of the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that is one form. Its fields are locked while it is sent, and its footer says how that goes. */
export function FormPage({ draft, label, summary, footer, children }: Props): ReactElement {
  const { t } = useTranslation(['common', 'sending']);
  const online = useOnline();
  const { running, failure, arrived, submit, round } = draft;
  // A marked field may be a long scroll away from the button.
  const [marked, setMarked] = useState<readonly string[]>([]);
  const mark = useCallback((field: string) => {
    setMarked((fields) => [...fields, field]);
    return () => setMarked((fields) => fields.filter((each) => each !== field));
  }, []);

  const ready = arrived ? (arrived.amendLabel ?? t('sending:sendAnother')) : label;
  const quiet = !running && !failure;
  const aside = online ? summary : `${t('errors.offline')} ${t('form.draftKept')}`;
  const action = (
    <>
      <DraftNote draft={draft} />
      {marked.length > 0 ? (
        <FormNote tone="danger" text={t('sending:check', { fields: marked.join(', ') })} />
      ) : (
        quiet && aside !== undefined && <FormNote text={aside} />
      )}
      <Button
        kind={online ? 'primary' : 'secondary'}
        label={failure ? t('retry') : ready}
        busy={running !== undefined}
        onPress={submit}
      />
    </>
  );
  return (
    <Page footer={footer || action}>
      <MarkField key={round} value={mark}>
        <Locked value={running !== undefined}>{children}</Locked>
      </MarkField>
      {/* A map and a date picker take touches by themselves. A phone would optimise an empty view away. */}
      {running && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Page>
  );
}
